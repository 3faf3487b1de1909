<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Roundcall</title>
  </head>
  <body>
    <p>Open this link on the phone to continue: <a id="link"></a></p>
    <script>
      const url = new URLSearchParams(location.search).get('url');
      if (window.opener) {
        window.opener.standIns.links.receiveUrl(url);
        window.close();
      } else if (url.startsWith('roundcall://')) {
        // A phone's browser, when a debug build uses the development server.
        Object.assign(document.getElementById('link'), { href: url, textContent: url });
        location.replace(url);
      }
    </script>
  </body>
</html>
