<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Roundcall preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/__dev/fonts.css" />
    <link rel="stylesheet" href="/__dev/panel.css" />
    <script type="module" src="/__dev/panel/index.js"></script>
  </head>
  <body>
    <div class="phone" id="phone">
      <div class="status-bar"><span id="clock"></span><span id="connection"></span></div>
      <iframe id="app" title="Roundcall"></iframe>
      <pre id="build-error" role="alert" hidden></pre>
      <div class="home-bar"></div>
    </div>

    <main>
      <header>
        <h1>Round<span>call</span> preview</h1>
        <p>The phone app on the real server. It reloads when you save a file.</p>
      </header>

      <section>
        <h2>Test logins</h2>
        <div id="logins" class="list"></div>
        <p id="login-error" role="alert" hidden></p>
      </section>

      <section>
        <h2>Phone</h2>
        <label>Offline <input id="offline" type="checkbox" role="switch" /></label>
        <label
          >Appearance
          <select id="appearance">
            <option value="light dark">System</option>
            <option value="dark">Dark</option>
            <option value="light">Light</option>
          </select>
        </label>
        <label
          >Size
          <select id="size">
            <option value="regular">390 × 844</option>
            <option value="small">320 × 568</option>
          </select>
        </label>
        <label
          >Camera
          <select data-permission="camera"></select
        ></label>
        <label
          >Notifications
          <select data-permission="notifications"></select
        ></label>
        <form id="scan-form">
          <input name="value" aria-label="QR code content" placeholder="QR code content" required />
          <button>Scan</button>
        </form>
        <div class="buttons">
          <button id="restart">Restart app</button>
          <button id="reinstall">Clear app data</button>
        </div>
      </section>

      <section>
        <h2>Caught mail</h2>
        <div id="mail" class="list" data-empty="Sign-in codes and other email appear here."></div>
      </section>

      <section>
        <h2>Notifications and sharing</h2>
        <div id="outputs" class="list" data-empty="Reminders and shared links appear here."></div>
      </section>
    </main>
  </body>
</html>
