<h1>Delete your account</h1>
<p>
  In the Humraah app, open Profile and choose Delete account. The app first shows what will happen
  to your money. You can also delete your account below, without the app. Neither works during a
  trip, and neither can be undone.
</p>

<h2>What happens</h2>
<ul>
  <li>Your upcoming trips and rides are cancelled and refunded.</li>
  <li>
    Your wallet pays what you owe. Money that came by card goes back to it, and the rest is sent to
    your UPI ID. If you have not added one, contact support to get your money.
  </li>
  <li>
    We erase your name, number, photos, documents, saved places, commutes, cards, emergency
    contacts, chats and recorded locations at once.
  </li>
  <li>
    We keep the records of your trips, payments and star ratings, without your name or number.
  </li>
  <li>
    If you leave a debt or an unconfirmed payment, or are suspended, we keep a scrambled form of
    your number for {{debtDays}} days. The debt or suspension returns if the number signs up again
    in that time.
  </li>
  <li>
    If a safety check or alert is open on one of your trips, we keep your name, number, chat and
    recorded locations on that trip until it is closed.
  </li>
</ul>

<h2>Delete it here</h2>
<form id="phone-form">
  <label>Mobile number <input name="phone" type="tel" autocomplete="tel" required /></label>
  <button>Send me a code</button>
</form>
<form id="code-form" hidden>
  <label>
    6-digit code
    <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
  </label>
  <button>Delete my account permanently</button>
</form>
<p
  id="problem"
  role="alert"
  data-no-answer="We couldn’t reach Humraah. Check your connection and try again."
></p>
<p id="deleted" role="status" hidden>Your account has been deleted.</p>
<p id="no-account" role="status" hidden>
  This number has no account. If you signed up with another number, reload the page and enter that
  one.
</p>
{{{deletionScript}}}
