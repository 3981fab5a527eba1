export const notifications = {
  markAllRead: 'सभी पढ़ लिए',
  unread: 'बिना पढ़े',
  earlier: 'पहले के',
  emptyTitle: 'अभी कोई अपडेट नहीं',
  allReadTitle: 'आपने सब पढ़ लिया है',
  emptyMessage: 'आपसे जुड़े बदलाव होते ही यहाँ दिखेंगे।',
  unknownTitle: 'नया अपडेट',
  unknownMessage: 'इसे पढ़ने के लिए ऐप अपडेट करें।',
  modules: {
    grievances: 'शिकायतें',
    leave: 'छुट्टी',
    approvals: 'मंज़ूरी',
    fleet: 'वाहन',
    inspections: 'निरीक्षण',
    etp: 'eTP',
  },
};
