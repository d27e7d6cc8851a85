<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Pacenote preview</title>
    <style>
      body {
        margin: 0;
        background: #080808;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
        height: 100dvh;
      }
      #phone-app {
        display: contents;
      }

      /* As on iOS, text has no minimum width, does not shrink by default and avoids orphans. */
      :where(#phone-app [dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
        text-wrap-style: pretty;
      }

      .scaled-text {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }

      #loading {
        margin: auto;
        padding: 32px;
        color: #aeaeb2;
        font: 15px system-ui;
        text-align: center;
        /* An ordinary load ends before the message appears. */
        animation: fade-in 0.4s 3s both;
      }
      @keyframes fade-in {
        from {
          opacity: 0;
        }
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="loading">Loading Pacenote. The first build can take a minute.</p>
    </div>
  </body>
</html>
