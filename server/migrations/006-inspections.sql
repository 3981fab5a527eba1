CREATE TABLE inspections (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  site_name TEXT NOT NULL,
  site_key TEXT NOT NULL,
  site_type TEXT NOT NULL,
  office_id TEXT NOT NULL REFERENCES offices,
  inspector_id TEXT NOT NULL REFERENCES users,
  created_by TEXT NOT NULL REFERENCES users,
  status TEXT NOT NULL CHECK (status IN ('Scheduled', 'Completed', 'Cancelled')),
  scheduled_date TEXT NOT NULL,
  -- The local completion date once Completed, and scheduled_date until then. Lists sort and filter by it.
  effective_date TEXT NOT NULL,
  lat REAL,
  lng REAL,
  -- The inspection whose findings scheduled this one.
  follow_up_of TEXT UNIQUE REFERENCES inspections (id),
  created_at TEXT NOT NULL,
  cancelled_by TEXT REFERENCES users,
  completed_at TEXT,
  compliance_score INTEGER CHECK (compliance_score BETWEEN 0 AND 100),
  follow_up_date TEXT,
  -- Where the phone was when the findings were recorded.
  findings_lat REAL,
  findings_lng REAL,
  findings_accuracy_metres REAL,
  remarks TEXT NOT NULL DEFAULT '',
  -- JSON array of { item, hindiItem, result }.
  checklist TEXT NOT NULL DEFAULT '[]'
) STRICT;
CREATE INDEX inspections_by_date ON inspections (effective_date, site_key);
CREATE INDEX inspections_by_office ON inspections (office_id, effective_date, site_key);
CREATE INDEX inspections_by_site ON inspections (office_id, site_key, completed_at);
-- The trailing columns cover the name search, and the count and the mean score of a date range.
CREATE INDEX inspections_by_status ON inspections (status, effective_date, site_key, office_id, compliance_score);
CREATE INDEX inspections_by_office_status ON inspections (office_id, status, effective_date, site_key, compliance_score);
CREATE INDEX inspections_by_inspector ON inspections (inspector_id, status, effective_date, office_id, compliance_score);

CREATE TRIGGER inspections_reject_completed_update BEFORE UPDATE ON inspections WHEN old.status = 'Completed'
BEGIN SELECT RAISE(ABORT, 'A Completed inspection is immutable'); END;

CREATE TABLE checklist_templates (
  site_type TEXT PRIMARY KEY,
  -- JSON array of { item, hindiItem }.
  items TEXT NOT NULL
) STRICT;

INSERT INTO checklist_templates (site_type, items) VALUES
('mine', json('[
  {"item": "Mining stays inside the lease area", "hindiItem": "खनन पट्टा क्षेत्र के भीतर ही हो रहा है"},
  {"item": "Work follows the approved mining plan", "hindiItem": "काम स्वीकृत खनन योजना के अनुसार है"},
  {"item": "Environmental clearance is valid", "hindiItem": "पर्यावरण स्वीकृति वैध है"},
  {"item": "Production register up to date", "hindiItem": "उत्पादन रजिस्टर पूरा भरा है"},
  {"item": "Benches are of safe height and width", "hindiItem": "बेंचों की ऊँचाई और चौड़ाई सुरक्षित है"},
  {"item": "Workers wear safety gear", "hindiItem": "मज़दूर सुरक्षा उपकरण पहने हैं"},
  {"item": "Explosives stored under licence", "hindiItem": "विस्फोटक लाइसेंस के अनुसार रखे हैं"},
  {"item": "Overburden dumped at the approved place", "hindiItem": "मलबा तय जगह पर डाला जाता है"}
]')),
('quarry', json('[
  {"item": "Boundary pillars are in place", "hindiItem": "सीमा स्तंभ अपनी जगह पर हैं"},
  {"item": "Production register up to date", "hindiItem": "उत्पादन रजिस्टर पूरा भरा है"},
  {"item": "Workers wear safety gear", "hindiItem": "मज़दूर सुरक्षा उपकरण पहने हैं"},
  {"item": "Dust control on haul roads", "hindiItem": "ढुलाई मार्ग पर धूल की रोकथाम है"},
  {"item": "Explosives stored under licence", "hindiItem": "विस्फोटक लाइसेंस के अनुसार रखे हैं"},
  {"item": "Weighbridge calibrated", "hindiItem": "तौल काँटा सत्यापित है"}
]')),
('crusher', json('[
  {"item": "Consent to operate is valid", "hindiItem": "संचालन की सम्मति वैध है"},
  {"item": "Raw material is covered by transit passes", "hindiItem": "कच्चे माल के ट्रांज़िट पास मौजूद हैं"},
  {"item": "Screens and conveyors are covered", "hindiItem": "छलनी और कन्वेयर ढके हैं"},
  {"item": "Water sprinklers work", "hindiItem": "पानी का छिड़काव चालू है"},
  {"item": "Wind wall and green belt are in place", "hindiItem": "हवा रोकने की दीवार और हरित पट्टी है"},
  {"item": "Workers wear safety gear", "hindiItem": "मज़दूर सुरक्षा उपकरण पहने हैं"}
]')),
('stockyard', json('[
  {"item": "Storage licence is valid and displayed", "hindiItem": "भंडारण लाइसेंस वैध है और लगा हुआ है"},
  {"item": "Stock is within the licensed quantity", "hindiItem": "भंडार स्वीकृत मात्रा के भीतर है"},
  {"item": "Stock matches the register", "hindiItem": "भंडार रजिस्टर से मेल खाता है"},
  {"item": "Every dispatch has a transit pass", "hindiItem": "हर निकासी का ट्रांज़िट पास है"},
  {"item": "Yard is fenced", "hindiItem": "भंडारण स्थल पर बाड़ लगी है"},
  {"item": "Weighbridge calibrated", "hindiItem": "तौल काँटा सत्यापित है"}
]')),
('riverbed', json('[
  {"item": "Boundary pillars are in place", "hindiItem": "सीमा स्तंभ अपनी जगह पर हैं"},
  {"item": "Digging is within the permitted depth", "hindiItem": "खुदाई स्वीकृत गहराई के भीतर है"},
  {"item": "No mining in the flowing stream", "hindiItem": "बहती धारा में खनन नहीं हो रहा"},
  {"item": "Safe distance from bridges and banks", "hindiItem": "पुल और किनारों से सुरक्षित दूरी है"},
  {"item": "Only permitted machines are in use", "hindiItem": "केवल स्वीकृत मशीनें चल रही हैं"},
  {"item": "Every dispatch has a transit pass", "hindiItem": "हर निकासी का ट्रांज़िट पास है"}
]')),
('other', json('[
  {"item": "Permit or licence is valid", "hindiItem": "अनुमति या लाइसेंस वैध है"},
  {"item": "Registers are up to date", "hindiItem": "रजिस्टर पूरे भरे हैं"},
  {"item": "Royalty and dues are paid", "hindiItem": "रॉयल्टी और बकाया जमा हैं"},
  {"item": "Workers wear safety gear", "hindiItem": "मज़दूर सुरक्षा उपकरण पहने हैं"}
]'));
