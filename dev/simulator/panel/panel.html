<style>
  main {
    max-width: 1040px;
  }
  h2 {
    margin: 0;
    font-size: 1.1rem;
  }
  section {
    padding: 12px 16px 16px;
    border: 1px solid #8190a5;
    border-radius: 10px;
  }
  section p {
    margin: 4px 0 0;
  }
  ul {
    margin: 4px 0 0;
    padding: 0;
    list-style: none;
  }
  select {
    width: 100%;
  }
  .columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    gap: 12px;
    margin-top: 12px;
  }
  .column {
    display: grid;
    gap: 12px;
    align-content: start;
  }
  #pushes button {
    width: 100%;
    margin: 6px 0 0;
    padding: 6px 12px;
    text-align: left;
  }
  #result {
    position: sticky;
    top: 0;
    min-height: 1.4em;
    margin: 0;
    padding: 8px 0;
    background: Canvas;
    font-weight: 600;
  }
</style>
<p>Clock: <span id="now"></span><br />Test logins, with any password: <span id="logins"></span></p>
<form id="controls">
  <label for="storefront">Seller and marketplace</label>
  <select id="storefront" name="storefront"></select>
  <p id="result" role="status"></p>
  <div class="columns">
    <div class="column">
      <section>
        <h2>Sales</h2>
        <p>Advances 5 minutes, so it rings at once if sale alerts are on in the app.</p>
        <button type="button" data-action="makeSale">Make a sale</button>
      </section>
      <section>
        <h2>Ad spend</h2>
        <p>Adds to today's spend and advances 15 minutes.</p>
        <label for="spend">Amount</label>
        <input id="spend" name="spend" type="number" min="0" step="any" value="50" />
        <button type="button" data-action="addSpend">Spend</button>
      </section>
      <section>
        <h2>Account health</h2>
        <p>Advances 4 hours, to the next performance report.</p>
        <label for="score">Rating</label>
        <input id="score" name="score" type="number" min="0" max="1000" value="150" />
        <label for="status">Status</label>
        <select id="status" name="status">
          <option>AT_RISK</option>
          <option>NORMAL</option>
          <option>DEACTIVATED</option>
        </select>
        <button type="button" data-action="changeHealth">Change health</button>
      </section>
    </div>
    <div class="column">
      <section>
        <h2>Access</h2>
        <p>Revokes a grant and advances 15 minutes.</p>
        <label for="grant">Grant</label>
        <select id="grant" name="grant">
          <option>seller</option>
          <option>ads</option>
        </select>
        <button type="button" data-action="revokeAccess">Revoke</button>
      </section>
      <section>
        <h2>Rate limits</h2>
        <p>Answers every API request with 429.</p>
        <button type="button" data-action="startThrottling">Throttle</button>
        <button type="button" data-action="stopThrottling">Stop throttling</button>
      </section>
      <section>
        <h2>Clock</h2>
        <label for="minutes">Minutes</label>
        <input id="minutes" name="minutes" type="number" min="0" value="60" />
        <button type="button" data-action="moveClock">Move the clock</button>
      </section>
      <section>
        <h2>Subscription</h2>
        <p id="subscription"></p>
        <button type="button" data-action="cancelSubscription">Cancel</button>
        <button type="button" data-action="refundSubscription">Refund</button>
      </section>
    </div>
    <div class="column">
      <section>
        <h2>Phone</h2>
        <p>Badge: <strong id="badge"></strong></p>
        <ul id="widgets" aria-label="Widgets"></ul>
        <p>Notifications: <strong id="permission"></strong></p>
        <button type="button" data-action="allowNotifications">Allow</button>
        <button type="button" data-action="denyNotifications">Deny</button>
      </section>
      <section>
        <h2>Pushes</h2>
        <p><span id="push-count"></span> sent, newest first. Click one to tap it on the phone.</p>
        <ul id="pushes" aria-label="Pushes"></ul>
      </section>
    </div>
  </div>
</form>
<script type="module" src="/panel/panel.js"></script>
