<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jotline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/standIns.css" />
    <script src="/preview.js" defer></script>
  </head>
  <body>
    <div id="root"></div>

    <template id="phone-frame">
      <main class="phone-frame stand-in">
        <iframe title="Jotline"></iframe>
        <aside>
          <button id="load-demo-data">Load demo data</button>
          <button id="reset">Reset</button>
        </aside>
      </main>
    </template>

    <template id="share-sheet">
      <dialog class="stand-in" aria-label="Share sheet">
        <form method="dialog">
          <h2></h2>
          <footer><button>Close</button></footer>
        </form>
      </dialog>
    </template>

    <template id="date-picker">
      <dialog class="stand-in" aria-label="Date picker">
        <form method="dialog">
          <h2></h2>
          <input type="date" aria-label="Date" required />
          <footer>
            <button value="confirm"></button>
            <button value="cancel" formnovalidate></button>
          </footer>
        </form>
      </dialog>
    </template>

    <template id="file-chooser">
      <label class="file-chooser stand-in" hidden>
        Open file…
        <input type="file" />
      </label>
    </template>
  </body>
</html>
