export const home = {
  greeting: {
    morning: 'नमस्ते, {{name}}',
    afternoon: 'नमस्ते, {{name}}',
    evening: 'नमस्ते, {{name}}',
  },
  openProfile: 'अपनी प्रोफ़ाइल खोलें',
  attention: 'इन पर ध्यान दें',
  summaryFailed: 'आपके बाकी कामों की जानकारी लोड नहीं हो सकी।',
  showMore: '{{hiddenCount}} और दिखाएँ',
  shortcuts: 'सीधे शुरू करें',
  modules: 'सेवाएँ',
  newCount_one: '{{count}} नया',
  newCount_other: '{{count}} नए',
  noModulesTitle: 'आपकी भूमिका के लिए यहाँ कुछ नहीं है',
};
