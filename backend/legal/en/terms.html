<h1>Terms of use</h1>
<p>
  By signing in to the Humraah app, you agree to these terms with {{operator}}. You must be 18 or
  older. We bring riders and drivers together, and the driver or host provides the journey.
</p>

<h2>Taxis</h2>
<ul>
  <li>A quote is an estimate. You pay for the distance and time that are actually driven.</li>
  <li>
    Cancelling is free until {{freeCancelMinutes}} minutes after a driver is assigned. After that,
    or if you do not come to the pickup, it can cost {{cancelFee}}.
  </li>
</ul>

<h2>Carpools</h2>
<ul>
  <li>The host sets the price of a seat, and we keep {{commissionPercent}}% of it.</li>
  <li>If the host cancels, you get back what you paid.</li>
</ul>

<h2>Money</h2>
<ul>
  <li>
    A wallet holds up to {{walletCap}}. Earnings can be withdrawn, and top-ups can only be spent
    until you delete your account. A UPI top-up is added once our staff have checked it.
  </li>
  <li>Money that you leave unpaid is added to your next taxi fare, or taken from your earnings.</li>
  <li>
    If you dispute a charge, report it from the trip. Our staff decide from the trip’s record.
  </li>
</ul>

<h2>Driving and hosting</h2>
<p>
  You need a valid licence and registration, and any permit and insurance that the law requires. You
  cannot drive or host with a document that has expired.
</p>

<h2>Conduct</h2>
<p>
  We may suspend an account for unsafe, abusive or dishonest conduct, and we tell you why. In an
  emergency, call 112.
</p>
