import type { busyAreas as english } from '../en/busy-areas';

export const busyAreas: typeof english = {
  title: 'माँग वाले इलाके',
  allHours: 'सभी घंटे',
  no_driver: '%{count} सवारियों को गाड़ी नहीं मिली',
  scheduled: '%{count} सवारियों की पहले से बुकिंग',
  directions: '%{area} का रास्ता',
  none: 'अभी आपके आसपास माँग वाला कोई इलाका नहीं है',
  rule: 'कोई इलाका यहाँ तब दिखता है जब एक ही घंटे में वहाँ कम से कम 3 सवारियों को गाड़ी न मिली हो, या उनका पिकअप बुक हो।',
  noPosition: 'आसपास के माँग वाले इलाके देखने के लिए लोकेशन चालू करें और हमराह को उसकी अनुमति दें।',
};
