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
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
