export const location = {
  useCurrent: 'मेरी लोकेशन लें',
  refresh: 'मेरी लोकेशन फिर से खोजें',
  locating: 'आपकी लोकेशन खोजी जा रही है',
  locatingHint: 'इसमें 15 सेकंड तक लग सकते हैं',
  found: 'GPS लोकेशन',
  accuracy: '{{metres}}\u00A0मीटर तक सटीक',
  failures: {
    denied: 'इस ऐप को आपकी लोकेशन लेने की अनुमति नहीं है।',
    servicesOff: 'इस फ़ोन में लोकेशन बंद है।',
    noFix: 'आपकी लोकेशन नहीं मिली। खुले आसमान के नीचे GPS बेहतर काम करता है।',
  },
  north: 'उ',
  kilometres: '{{distance}}\u00A0किमी',
  openInMaps: 'नक्शे में खोलें',
  noApp: 'इस फ़ोन में इसे खोलने वाला कोई ऐप नहीं है।',
};
