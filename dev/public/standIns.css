.stand-in {
  color-scheme: light dark;
  box-sizing: border-box;
  color: light-dark(#0f172a, #f8fafc);
  background: light-dark(#fff, #1e293b);
  font:
    16px/24px Inter-Regular,
    sans-serif;

  :is(button, a, [type='date']) {
    display: block;
    box-sizing: border-box;
    width: 100%;
    padding: 11px 16px;
    border: 1px solid light-dark(#cbd5e1, #475569);
    border-radius: 12px;
    color: inherit;
    background: light-dark(#fff, #1e293b);
    font: inherit;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }

  :is([value='confirm'], a) {
    border-color: transparent;
    color: #fff;
    background: #2563eb;
  }
}

dialog.stand-in {
  width: 100%;
  max-width: 640px;
  margin-bottom: 0;
  padding: 24px 20px 34px;
  border: 0;
  border-radius: 24px 24px 0 0;

  &::backdrop {
    background: #0f172a80;
  }

  h2 {
    margin: 0 0 16px;
    font:
      18px/24px Inter-Bold,
      sans-serif;
    overflow-wrap: anywhere;
  }

  pre {
    max-height: 50vh;
    margin: 0;
    padding: 16px;
    overflow: auto;
    border-radius: 12px;
    outline: none;
    background: light-dark(#f1f5f9, #334155);
    font: inherit;
    font-size: 14px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  /* Confirm is first in the document, so the Enter key activates it. */
  footer {
    display: flex;
    flex-direction: row-reverse;
    gap: 12px;
    margin-top: 16px;
  }
}

.file-chooser {
  position: fixed;
  inset: 6px 12px auto auto;
  padding: 9px 12px;
  border: 1px dashed #94a3b8;
  border-radius: 12px;
  font-size: 14px;
  cursor: pointer;

  .phone-insets & {
    @media (orientation: portrait) {
      top: 53px;
    }
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: inherit;
  }
}

.phone-frame {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100%;
  background: light-dark(#dde3ec, #020617);

  iframe {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 1px solid light-dark(#b6c0cf, #334155);
    border-radius: 44px;
  }

  aside {
    display: grid;
    gap: 12px;
  }

  @media (width < 700px) {
    iframe {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }

    aside {
      display: none;
    }
  }
}
