<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development identity provider</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 16px system-ui;
      }
      form {
        display: grid;
        gap: 12px;
        max-width: 340px;
        margin: 15vh auto;
      }
      input,
      button {
        font: inherit;
        padding: 12px;
      }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Development identity provider</h1>
      <label for="email">Email</label>
      <input id="email" name="email" type="email" required autofocus />
      <button>Sign in</button>
    </form>
  </body>
</html>
