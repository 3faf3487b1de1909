<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Roundcall</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/__dev/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      :root {
        color-scheme: light dark;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/__dev/bundle.js"></script>
  </body>
</html>
