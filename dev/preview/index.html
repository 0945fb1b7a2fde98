<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>On the Dot preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="main-root"></div>
    <div id="alert-root"></div>
    <div id="system-root">
      <pre id="start-status" style="padding: 64px 20px; white-space: pre-wrap">
Bundling. The first start takes about a minute.</pre>
    </div>
    <script>
      // The body is the phone's screen, and react-native-web reads the window size from here.
      Object.defineProperties(visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
      });

      function showStartError({ message }) {
        const status = document.getElementById('start-status');
        status.textContent = message.replace(/\x1b\[[\d;]*m/g, '');
        status.setAttribute('role', 'alert');
      }

      async function showBundleError(script) {
        showStartError(await (await fetch(script.src)).json());
      }
    </script>
    <script src="/dev/index.bundle?platform=web&dev=true" onerror="showBundleError(this)"></script>
  </body>
</html>
