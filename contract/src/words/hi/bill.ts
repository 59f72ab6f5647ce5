import type { bill as english } from '../en/bill';

export const bill: typeof english = {
  base: 'बेस किराया',
  distance: 'दूरी · %{distance}',
  time: 'समय · %{duration}',
  rounding: 'राउंड ऑफ़',
  correction: 'हमारे स्टाफ़ का सुधार',
  carriedOver: 'बाद की यात्रा के बिल में गया',
  earlier: '%{kind} (पिछला बकाया)',
  fromTrip: '%{place} की यात्रा, %{date}',
  kind: {
    fare: 'टैक्सी का किराया',
    tolls: 'टोल और पार्किंग',
    cancellation_fee: 'रद्द करने का शुल्क',
    seat: 'कारपूल की सीटें',
    commission: 'कमीशन',
    earlier_debt: 'पिछले खाते का बकाया',
    handover: 'सवारी से लिया गया बकाया',
    repayment: 'रिफ़ंड',
    topup: 'टॉप-अप',
  },
};
