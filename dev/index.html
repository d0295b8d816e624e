<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dawnstall</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel">
      <h1>Dawnstall preview</h1>
      <p>
        Sign in with a test login, or with any other mobile number to start
        empty. The code appears at the top of the phone.
      </p>
      <dl id="logins"></dl>
      <label><input id="offline" type="checkbox" /> Simulate no signal</label>
      <label
        ><input id="camera-denied" type="checkbox" /> Deny camera access</label
      >
      <label
        >Text size
        <select id="font-scale">
          <option value="1">Default</option>
          <option value="1.25">Large</option>
          <option value="2">Largest</option>
        </select></label
      >
      <label
        >Printer
        <select id="printer-fault">
          <option value="">Works</option>
          <option value="bluetooth_off">Bluetooth is off</option>
          <option value="bluetooth_denied">Permission is denied</option>
          <option value="bluetooth_unsupported">Phone has no Bluetooth</option>
          <option value="printer_unreachable">Is switched off</option>
          <option value="printer_lost">Disconnects halfway</option>
        </select></label
      >
      <p>
        <a id="console-link" target="_blank">Open the console</a> to act as the
        bank, the acquirer, the market or the store.
      </p>
    </aside>
    <aside id="printer-output" aria-label="Printer output" hidden></aside>
    <dialog id="system-dialog">
      <h2></h2>
      <p></p>
      <form method="dialog"><button>Close</button></form>
    </dialog>
    <output id="sms" hidden></output>
    <script type="module" src="./index.js"></script>
  </body>
</html>
