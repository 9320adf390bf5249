export function getElement<Result extends Element = HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Result {
  const element = parent.querySelector<Result>(selector);
  if (!element) {
    throw new Error(`Element not found: selector=${selector}`);
  }
  return element;
}

/** Appends a copy of the `<template>` with `templateId` to the body. */
export function appendTemplate<Result extends Element = HTMLElement>(
  templateId: string,
): Result {
  const { content } = getElement<HTMLTemplateElement>(`#${templateId}`);
  const element = getElement<Result>('*', document.importNode(content, true));
  return document.body.appendChild(element);
}

/** The dialog removes itself from the document when it closes. */
export function openDialog(templateId: string, title: string) {
  const dialog = appendTemplate<HTMLDialogElement>(templateId);
  getElement('h2', dialog).textContent = title;
  dialog.addEventListener('close', () => dialog.remove());
  dialog.showModal();
  return dialog;
}
