import type { stopChanges as english } from '../en/stop-changes';

export const stopChanges: typeof english = {
  open: 'ड्रॉप या स्टॉप बदलें',
  title: 'अपना रास्ता बदलें',
  hint: 'बदलने के लिए जगह पर टैप करें। पक्का करने से पहले नया किराया दिखेगा।',
  newEstimate: 'नया अनुमानित किराया',
  was: 'पहले %{fare} · कुल %{distance}',
  mustAgree:
    'यह रास्ता काफ़ी लंबा है, इसलिए ड्राइवर को %{duration} में हाँ करनी होगी। तब तक यात्रा पहले जैसी रहेगी।',
  confirm: 'रास्ता बदलें · %{fare}',
  confirmUnpriced: 'रास्ता बदलें',
  ask: 'ड्राइवर से पूछें · %{fare}',
  offline: 'रास्ता बदलने के लिए इंटरनेट चाहिए।',
  done: 'रास्ता बदल गया। ड्राइवर को बता दिया है।',
  request: {
    open: 'ड्राइवर की हाँ का इंतज़ार है',
    openBody: '%{place} तक, लगभग %{fare}। बचा समय: %{time}।',
    withdraw: 'पुराना रास्ता ही रखें',
    declined: 'ड्राइवर नए रास्ते पर नहीं जा सकते',
    unanswered: 'ड्राइवर ने जवाब नहीं दिया',
    unchanged: '%{place} की आपकी यात्रा पहले जैसी रहेगी।',
  },
  driver: {
    asks: '%{name} को %{distance} और आगे जाना है',
    fare: 'किराया लगभग %{fare}, पहले %{previous}',
    agree: 'मंज़ूर है',
    decline: 'मना करें',
    changed: 'सवारी ने रास्ता बदला',
  },
  note: {
    title: '%{time} पर रास्ता बदला',
    dropOff: 'ड्रॉप %{from} से बदलकर %{to} हुआ।',
    added: 'स्टॉप जोड़ा: %{places}।',
    removed: 'स्टॉप हटाया: %{places}।',
    reordered: 'स्टॉप का क्रम बदला।',
    estimate: 'अनुमानित किराया %{from} से %{to} हुआ।',
  },
};
