export const audit = {
  title: 'ऑडिट लॉग',
  hint: 'किसने, क्या और कब बदला',
  action: 'गतिविधि',
  allActions: 'सभी गतिविधियाँ',
  person: 'व्यक्ति',
  everyone: 'सभी लोग',
  untilToday: 'अब तक',
  untilDate: '{{date}} तक',
  byActor: '{{name}} द्वारा',
  unknownLogin: 'अज्ञात कर्मचारी कोड',
  reordered: 'क्रम बदला',
  passCount_one: '{{count}} पास',
  passCount_other: '{{count}} पास',
  kinds: {
    grievances: 'शिकायतें',
    inspections: 'निरीक्षण',
    breakdowns: 'वाहन खराबी',
    verifications: 'eTP जाँच',
    offices: 'कार्यालय',
    checkposts: 'चेकपोस्ट',
    vehicles: 'वाहन',
    users: 'उपयोगकर्ता',
    holidays: 'सरकारी अवकाश',
    'leave-balances': 'बची छुट्टी',
    passes: 'ट्रांज़िट पास',
  },
};

export const auditActions = {
  auth: {
    signedIn: 'साइन इन किया',
    signInFailed: 'साइन इन विफल',
    passwordChanged: 'पासवर्ड बदला',
    passwordReset: 'पासवर्ड रीसेट हुआ',
    accountCreated: 'लॉगिन बना',
  },
  user: {
    created: 'उपयोगकर्ता जोड़ा गया',
    updated: 'उपयोगकर्ता में बदलाव',
  },
  office: {
    created: 'कार्यालय जोड़ा गया',
    updated: 'कार्यालय में बदलाव',
    passwordsIssued: 'अस्थायी पासवर्ड जारी हुए',
  },
  import: {
    completed: 'फ़ाइल इंपोर्ट हुई',
    interrupted: 'इंपोर्ट अधूरा रहा',
  },
  export: {
    created: 'रिकॉर्ड एक्सपोर्ट हुए',
  },
  leave: {
    approved: 'छुट्टी मंज़ूर',
    rejected: 'छुट्टी नामंज़ूर',
    revoked: 'छुट्टी की मंज़ूरी वापस ली गई',
  },
  leaveBalance: {
    updated: 'बची छुट्टी में बदलाव',
  },
  leaveType: {
    created: 'छुट्टी का प्रकार जोड़ा गया',
    updated: 'छुट्टी के प्रकार में बदलाव',
  },
  holiday: {
    created: 'सरकारी अवकाश जोड़ा गया',
    updated: 'सरकारी अवकाश में बदलाव',
  },
  checkpost: {
    created: 'चेकपोस्ट जोड़ी गई',
    updated: 'चेकपोस्ट में बदलाव',
  },
  apiKey: {
    created: 'API कुंजी बनी',
    updated: 'API कुंजी में बदलाव',
    revoked: 'API कुंजी रद्द',
  },
  passes: {
    received: 'पास मिले',
  },
  verification: {
    reviewed: 'जाँच की समीक्षा हुई',
  },
  vehicle: {
    created: 'वाहन जोड़ा गया',
    updated: 'वाहन में बदलाव',
    released: 'वाहन मरम्मत से लौटा',
  },
  breakdown: {
    reported: 'खराबी की सूचना मिली',
    acknowledged: 'खराबी की रिपोर्ट देखी गई',
    dispatched: 'मदद भेजी गई',
    resolved: 'खराबी का समाधान हुआ',
    closed: 'खराबी की रिपोर्ट बंद',
    withdrawn: 'खराबी की रिपोर्ट वापस ली गई',
  },
  inspection: {
    scheduled: 'निरीक्षण तय हुआ',
    reassigned: 'निरीक्षण दूसरे अधिकारी को सौंपा गया',
    completed: 'निरीक्षण पूरा हुआ',
    cancelled: 'निरीक्षण रद्द',
  },
  checklistTemplate: {
    updated: 'जाँच सूची में बदलाव',
  },
};
