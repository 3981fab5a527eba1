export const common = {
  all: 'सभी',
  allOffices: 'सभी कार्यालय',
  back: 'वापस',
  cancel: 'रद्द करें',
  choose: 'चुनें',
  chooseDate: 'तारीख चुनें',
  chooseOne: 'एक विकल्प चुनें',
  clearDate: 'तारीख हटाएँ',
  clearSearch: 'खोज हटाएँ',
  close: 'बंद करें',
  districtOffice: '{{district}} कार्यालय',
  done: 'हो गया',
  filter: 'फ़िल्टर',
  goBack: 'वापस जाएँ',
  hidePassword: 'पासवर्ड छिपाएँ',
  nameAndYou: '{{name}} (आप)',
  newestFirst: 'नया सबसे ऊपर',
  none: 'कोई नहीं',
  openSettings: 'सेटिंग खोलें',
  required: 'ज़रूरी',
  retry: 'फिर कोशिश करें',
  searchPeople: 'नाम या कर्मचारी कोड खोजें',
  send: 'भेजें',
  showPassword: 'पासवर्ड दिखाएँ',
  today: 'आज',
  version: 'संस्करण {{version}}',
  you: 'आप',
};

export const states = {
  loading: 'लोड हो रहा है',
  lastUpdated: 'अंतिम अपडेट {{time}}',
  refreshFailed: 'अपडेट नहीं हो सका। अंतिम अपडेट {{time}}',
  loadMoreFailed: 'और लोड नहीं हो सका। फिर कोशिश करें',
  offlineTitle: 'आप ऑफ़लाइन हैं',
  offlineMessage: 'इस फ़ोन में सहेजी गई जानकारी दिख रही है।',
  notCachedTitle: 'कनेक्शन नहीं है',
  notCachedMessage: 'यह अभी इस फ़ोन में नहीं आया है। सिग्नल आने पर लोड हो जाएगा।',
  errorTitle: 'यह लोड नहीं हो सका',
  noAccessMessage: 'काम के लिए ज़रूरत हो तो अपने प्रशासक से कहें।',
  notFoundTitle: 'पेज नहीं मिला',
  notFoundMessage: 'लिंक गलत हो सकता है। वापस जाकर सूची से खोलें।',
  noMatchesTitle: 'कुछ नहीं मिला',
  noMatchesMessage: 'कोई और शब्द या दूसरा फ़िल्टर आज़माएँ।',
};

export const recovery = {
  storageTitle: 'सहेजा हुआ काम खुल नहीं सका',
  storageMessage: 'कुछ भी मिटा नहीं है। फ़ोन में थोड़ी जगह खाली करके फिर कोशिश करें।',
  renderTitle: 'कुछ गड़बड़ हो गई',
  renderMessage: 'आपके ड्राफ़्ट और न भेजी गई प्रविष्टियाँ इस फ़ोन में सुरक्षित हैं।',
};

export const tabs = {
  home: 'होम',
  updates: 'अपडेट',
  profile: 'प्रोफ़ाइल',
};

export const roles = {
  employee: 'कर्मचारी',
  driver: 'चालक',
  official: 'अधिकारी',
  checkpost: 'चेकपोस्ट ऑपरेटर',
  admin: 'प्रशासक',
};

export const drafts = {
  restored: 'आपका पिछला ड्राफ़्ट खुला है',
  discard: 'नए सिरे से भरें',
  discardTitle: 'यह ड्राफ़्ट मिटाएँ?',
  discardMessage: 'इस फ़ॉर्म में भरी गई जानकारी मिट जाएगी।',
};

export const photos = {
  label: 'फ़ोटो (वैकल्पिक)',
  count: '{{limit}} में से {{photoCount}}',
  add: 'फ़ोटो जोड़ें',
  camera: 'फ़ोटो खींचें',
  gallery: 'गैलरी से चुनें',
  remove: 'फ़ोटो {{position}} हटाएँ',
  position: 'फ़ोटो {{position}} / {{total}}',
  previous: 'पिछली फ़ोटो',
  next: 'अगली फ़ोटो',
  zoomIn: 'बड़ा करें',
  zoomOut: 'छोटा करें',
  denied: 'इस ऐप को कैमरे की अनुमति नहीं है। आप बिना फ़ोटो के आगे बढ़ सकते हैं।',
  failed: 'यह फ़ोटो जुड़ नहीं सकी। दूसरी चुनें या इसके बिना आगे बढ़ें।',
  loadFailed: 'यह फ़ोटो लोड नहीं हो सकी। सिग्नल देखकर इसे फिर खोलें।',
  waitingCount_one: '{{count}} फ़ोटो अपलोड होनी बाकी',
  waitingCount_other: '{{count}} फ़ोटो अपलोड होनी बाकी',
};
