<h1>Privacy policy</h1>
<p>
  This page says what {{operator}} keeps about you when you use the Humraah app, why, and for how
  long.
</p>

<h2>What we keep, and why</h2>
<ul>
  <li>
    Your mobile number, name, language and photo, to sign you in and introduce you to the people you
    travel with.
  </li>
  <li>The company name, GSTIN, business tags and notes that you add, to print on your receipts.</li>
  <li>If you drive, the times when you were online, to show with your earnings.</li>
  <li>Your trips with their stops, chats, ratings and reports, to run them and settle disputes.</li>
  <li>
    Your answer when we ask whether everything is OK on a trip, so that our staff can help. We ask
    when the car’s location looks unusual, and erase both after {{locationDays}} days.
  </li>
  <li>
    Your location, to set your pickup. While you are online as a driver or hosting a ride, we record
    it even with the screen locked, to send you requests, show your car and measure the fare.
  </li>
  <li>
    Photos of your ID, licence and vehicle papers, and your vehicle’s details, if you send them for
    verification.
  </li>
  <li>
    That you are a woman, only if you ask us to record it, to match you with women-only rides and
    women drivers. You can remove it in Profile.
  </li>
  <li>
    Your payments, wallet, UPI ID and bank references. Of a card we keep only its brand, last four
    digits and a token.
  </li>
  <li>The repeated rides that you offer, and the passengers whom you mark as regulars.</li>
  <li>
    The name and number of anyone you book a taxi for. We text them its details, and the driver sees
    only their name.
  </li>
  <li>
    The places, ride alerts and emergency contacts that you save, and the places and times of your
    commutes.
  </li>
  <li>
    Your phone’s latest position while your SOS is on, and our staff’s notes on a safety alert.
  </li>
</ul>

<h2>Who sees it</h2>
<ul>
  <li>
    People you may travel with see your name, photo, rating and vehicle, and your UPI ID when they
    pay you. They get your number only if you allow calls, or call them.
  </li>
  <li>
    A host’s profile shows their rides given, when they joined, and their passengers’ comments
    without names. Others on your carpool see your rating, and your first name once it starts.
  </li>
  <li>
    Drivers see how many riders wanted a taxi in an area in an hour, with no names or addresses, and
    only when there were at least three.
  </li>
  <li>Anyone with a trip’s share link sees its route, driver and car until the trip is over.</li>
  <li>
    When you send an SOS, our staff and anyone with its link see your first name, the car and your
    phone’s position. We text that link to your emergency contacts.
  </li>
  <li>
    Our staff can look up your trips, number and chats to help or protect someone. Each look at a
    number or a chat is logged.
  </li>
  <li>
    Our staff see your documents, the trips that are reported, and the payments that they check.
  </li>
  <li>
    Our SMS carrier gets your number and the texts that we send. Google or Apple draws the map, and
    so learns which area you look at. Crash reports may go to Sentry with your account’s id, and
    without your number.
  </li>
</ul>

<h2>How long we keep it</h2>
<p>
  Recorded locations are erased after {{locationDays}} days. The rest stays at most until you
  <a href="delete-account?lang=en">delete your account</a>. Records of trips and payments remain
  after that, without your name or number. If a safety check or alert is open on one of your trips,
  your name, number, chat and recorded locations on that trip stay until it is closed.
</p>

<h2>Your choices</h2>
<p>
  You can correct your details in Profile, and withdraw the location permission in your phone’s
  Settings. For a copy of your data, or to complain, write to our grievance officer.
</p>
