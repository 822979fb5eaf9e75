<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Innlatch hotel simulator</title>
    <link rel="icon" href="/icons/key.svg" />
    <link rel="stylesheet" href="/fonts/400.css" />
    <link rel="stylesheet" href="/fonts/600.css" />
    <link rel="stylesheet" href="/fonts/700.css" />
    <link rel="stylesheet" href="/theme.css" />
    <link rel="stylesheet" href="/controls.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/keypad.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body>
    <header class="page-header">
      <span class="logo"><span class="icon" data-icon="key"></span></span>
      <div class="row-text">
        <h1>Hotel simulator</h1>
        <p class="caption">The doors, devices and inboxes that Innlatch talks to in development</p>
      </div>
      <label class="field"
        ><span class="overline">Property</span
        ><select id="property"></select
      ></label>
    </header>

    <main>
      <p id="connection-error" class="banner" role="alert" hidden>
        The simulator isn't answering. Check that npm run dev is still running.
      </p>
      <p id="action-error" class="banner" role="alert" hidden></p>

      <div class="column">
        <section aria-labelledby="keypad-heading">
          <h2 id="keypad-heading">Keypad</h2>
          <form id="keypad" class="keypad">
            <fieldset name="controls" disabled>
              <select name="lock" aria-label="Door"></select>
              <input
                name="code"
                aria-label="Code"
                inputmode="numeric"
                autocomplete="off"
                placeholder="••••••"
                required
              />
              <output name="result"></output>
              <div class="keys">
                <button type="button" data-digit="1">1</button>
                <button type="button" data-digit="2">2</button>
                <button type="button" data-digit="3">3</button>
                <button type="button" data-digit="4">4</button>
                <button type="button" data-digit="5">5</button>
                <button type="button" data-digit="6">6</button>
                <button type="button" data-digit="7">7</button>
                <button type="button" data-digit="8">8</button>
                <button type="button" data-digit="9">9</button>
                <button type="button" name="backspace" aria-label="Delete last digit">
                  <span class="icon" data-icon="backspace"></span>
                </button>
                <button type="button" data-digit="0">0</button>
                <button type="submit" aria-label="Try code"><span class="icon" data-icon="checkmark"></span></button>
              </div>
              <p id="lock-status" class="caption">Loading…</p>
            </fieldset>
          </form>
        </section>

        <section aria-labelledby="gateway-heading">
          <h2 id="gateway-heading">Gateway</h2>
          <form id="gateway" class="card">
            <fieldset name="controls" class="stack" disabled>
              <label class="row">
                <span class="row-text"
                  ><strong>Connected to the server</strong
                  ><span class="caption">Codes start and end on time either way</span></span
                >
                <input type="checkbox" role="switch" name="isConnected" />
              </label>
              <fieldset>
                <legend class="overline">How devices respond</legend>
                <div class="segments">
                  <label><input type="radio" name="mode" value="respond" />Answer</label>
                  <label><input type="radio" name="mode" value="timeout" />Stay silent</label>
                  <label><input type="radio" name="mode" value="reject" />Refuse</label>
                </div>
              </fieldset>
            </fieldset>
          </form>
        </section>
      </div>

      <section aria-labelledby="devices-heading">
        <h2 id="devices-heading">Devices</h2>
        <input id="device-search" type="search" aria-label="Search devices" placeholder="Search by room, name or ID" />
        <p id="devices-empty" class="card empty-state" hidden></p>
        <div id="spaces" class="scroll-list"></div>
      </section>

      <section aria-labelledby="inbox-heading">
        <h2 id="inbox-heading">Inbox</h2>
        <form id="inbox" class="segments">
          <label><input type="radio" name="channel" value="sms" checked />SMS <span id="sms-count"></span></label>
          <label><input type="radio" name="channel" value="emails" />E-mail <span id="emails-count"></span></label>
        </form>
        <p id="inbox-empty" class="card empty-state" hidden>
          Nothing here yet. Issue a keycode in the app to send a message.
        </p>
        <div id="messages" class="scroll-list" tabindex="0" role="group" aria-label="Messages, newest first"></div>
      </section>
    </main>

    <template id="space-template">
      <div>
        <h3 class="overline"></h3>
        <div class="card device-group"></div>
      </div>
    </template>

    <template id="device-template">
      <details class="device">
        <summary class="row">
          <span class="badge"><span class="icon"></span></span>
          <span class="row-text"><strong></strong><span class="caption"></span></span>
          <span class="pill"></span>
          <span class="icon" data-icon="chevron"></span>
        </summary>
        <form class="stack">
          <label class="row">
            <span class="row-text"><strong>Online</strong><code class="caption"></code></span>
            <input type="checkbox" role="switch" name="online" />
          </label>
          <div class="control-row">
            <label class="field"
              ><span class="caption">Battery, %</span><input type="number" name="batteryPct" placeholder="Unknown"
            /></label>
            <label class="field"
              ><span class="caption">Signal, dBm</span><input type="number" name="rssiDbm" placeholder="Unknown"
            /></label>
            <label class="field" data-requires="lock"
              ><span class="caption">Code slots</span
              ><input type="number" name="slotCount" min="0" max="65535" placeholder="Unknown"
            /></label>
          </div>
          <div class="control-row" data-requires="lock">
            <button type="button" value="manual_lock">Lock by hand</button>
            <button type="button" value="manual_unlock">Unlock by hand</button>
            <button type="button" value="jam">Jam the bolt</button>
          </div>
          <button type="button" value="reset_meter" data-requires="meter">Reset the energy meter</button>
        </form>
      </details>
    </template>

    <template id="message-template">
      <article class="card stack">
        <div class="row">
          <span class="badge"><span class="icon"></span></span>
          <span class="row-text"><strong></strong><span class="caption"></span></span>
        </div>
        <p class="message-body"></p>
      </article>
    </template>
  </body>
</html>
