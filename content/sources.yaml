# Official sources by id. Articles name them in their `sources` front matter.
rti-online:
  kind: portal
  url: "https://rtionline.gov.in/"
  label:
    en: "RTI Online"
    hi: "आरटीआई ऑनलाइन"
rti-online-faq:
  kind: portal
  url: "https://rtionline.gov.in/faq.php"
  label:
    en: "RTI Online: frequently asked questions"
    hi: "आरटीआई ऑनलाइन: अक्सर पूछे जाने वाले सवाल"
rti-online-request:
  kind: portal
  url: "https://rtionline.gov.in/guidelines.php?request"
  label:
    en: "RTI Online: submit a request"
    hi: "आरटीआई ऑनलाइन: आवेदन करें"
rti-online-first-appeal:
  kind: portal
  url: "https://rtionline.gov.in/guidelines.php?appeal"
  label:
    en: "RTI Online: submit a first appeal"
    hi: "आरटीआई ऑनलाइन: प्रथम अपील करें"
rti-online-status:
  kind: portal
  url: "https://rtionline.gov.in/request/status.php"
  label:
    en: "RTI Online: view status"
    hi: "आरटीआई ऑनलाइन: स्थिति देखें"
rti-online-authorities:
  kind: portal
  url: "https://rtionline.gov.in/request/allpa.php"
  label:
    en: "RTI Online: public authorities"
    hi: "आरटीआई ऑनलाइन: लोक प्राधिकरण"
dopt-rti-portal:
  kind: department
  url: "https://rti.dopt.gov.in/index.html"
  label:
    en: "Department of Personnel and Training: RTI portal"
    hi: "कार्मिक और प्रशिक्षण विभाग: आरटीआई पोर्टल"
dopt-guide-2013:
  kind: department
  url: "https://rti.dopt.gov.in/Writereaddata/Guide_2013-issue.pdf"
  label:
    en: "Guide on the Right to Information Act, 2005 (2013)"
    hi: "सूचना का अधिकार अधिनियम, 2005 पर मार्गदर्शिका (2013)"
dopt-act-english:
  kind: law
  url: "https://rti.dopt.gov.in/Writereaddata/RTI%20Act,%202005%20(Amended)-English%20Version.PDF"
  label:
    en: "The Act as amended (Department of Personnel and Training)"
    hi: "संशोधित अधिनियम, अंग्रेज़ी में (कार्मिक और प्रशिक्षण विभाग)"
india-code-act:
  kind: law
  url: "https://indiacode.gov.in/act/37520cf3-5c3f-4c0b-aa4a-5985e6f522bf"
  label:
    en: "India Code: Right to Information Act, 2005"
    hi: "इंडिया कोड: सूचना का अधिकार अधिनियम, 2005"
india-code-act-pdf:
  kind: law
  url: "https://www.indiacode.nic.in/bitstream/123456789/2065/1/aA2005-22.pdf"
  label:
    en: "India Code: the Act (PDF, earlier site)"
    hi: "इंडिया कोड: अधिनियम (पीडीएफ़, पुरानी साइट)"
cic-act-hindi:
  kind: law
  url: "https://cic.gov.in/sites/default/files/rti-actinhindi.pdf"
  label:
    en: "The Act in Hindi"
    hi: "अधिनियम का हिन्दी पाठ"
rti-rules-2012:
  kind: law
  url: "https://cic.gov.in/sites/default/files/RTIRules2012_Eng.pdf"
  label:
    en: "Right to Information Rules, 2012"
    hi: "सूचना का अधिकार नियम, 2012"
rti-amendment-act-2019:
  kind: law
  url: "https://cic.gov.in/sites/default/files/Act%202019%20updated.pdf"
  label:
    en: "Right to Information (Amendment) Act, 2019"
    hi: "सूचना का अधिकार (संशोधन) अधिनियम, 2019"
dpdp-act-2023:
  kind: law
  url: "https://www.meity.gov.in/static/uploads/2024/06/2bf1f0e9f04e6fb4f8fef35e82c42aa5.pdf"
  label:
    en: "Digital Personal Data Protection Act, 2023"
    hi: "डिजिटल व्यक्तिगत डेटा संरक्षण अधिनियम, 2023"
dpdp-commencement-notification:
  kind: law
  url: "https://www.meity.gov.in/static/uploads/2025/11/c56ceae6c383460ca69577428d36828b.pdf"
  label:
    en: "Notification G.S.R. 843(E) of 13 November 2025"
    hi: "13 नवंबर 2025 की अधिसूचना G.S.R. 843(E)"
cic-home:
  kind: commission
  url: "https://cic.gov.in/"
  label:
    en: "Central Information Commission"
    hi: "केंद्रीय सूचना आयोग"
cic-online-filing:
  kind: commission
  url: "https://dss.cic.gov.in/"
  label:
    en: "Central Information Commission: file a second appeal or complaint"
    hi: "केंद्रीय सूचना आयोग: द्वितीय अपील या शिकायत दाखिल करें"
cic-online-filing-legacy:
  kind: commission
  url: "https://dsscic.nic.in/online-appeal-application/onlineappealapplication"
  label:
    en: "Central Information Commission: earlier filing page"
    hi: "केंद्रीय सूचना आयोग: दाखिल करने का पुराना पेज"
cic-second-appeal-guidelines:
  kind: commission
  url: "https://cic.gov.in/second-appeal-guidelines"
  label:
    en: "Central Information Commission: second appeal guidelines"
    hi: "केंद्रीय सूचना आयोग: द्वितीय अपील के दिशानिर्देश"
cic-decisions:
  kind: commission
  url: "https://cic.gov.in/decision"
  label:
    en: "Central Information Commission: decisions"
    hi: "केंद्रीय सूचना आयोग: निर्णय"
cic-decisions-search:
  kind: commission
  url: "https://dss.cic.gov.in/citizen-service?tab=decision"
  label:
    en: "Central Information Commission: recent decisions"
    hi: "केंद्रीय सूचना आयोग: हाल के निर्णय"
cic-annual-reports:
  kind: commission
  url: "https://cic.gov.in/circular-reports-conventions"
  label:
    en: "Central Information Commission: annual reports"
    hi: "केंद्रीय सूचना आयोग: वार्षिक रिपोर्ट"
e-post-office:
  kind: portal
  url: "https://www.epostoffice.gov.in/"
  label:
    en: "India Post: ePostOffice"
    hi: "भारतीय डाक: ई-पोस्ट ऑफ़िस"
supreme-court-rti:
  kind: portal
  url: "https://www.sci.gov.in/rti/"
  label:
    en: "Supreme Court of India: Right to Information"
    hi: "भारत का उच्चतम न्यायालय: सूचना का अधिकार"
supreme-court-judgments-search:
  kind: law
  url: "https://scr.sci.gov.in/scrsearch/"
  label:
    en: "Supreme Court Reports: search"
    hi: "सुप्रीम कोर्ट रिपोर्ट्स: खोज"
