# Appeals, complaints and what they can achieve.
appeal:
  en: appeal, challenge, appellant, escalate
  hi: अपील, चुनौती
firstAppeal:
  en: first appeal, 1st appeal, ist appeal
  hi: प्रथम अपील, पहली अपील, फर्स्ट अपील, pratham appeal, pehli appeal, first apil
  broader: appeal
secondAppeal:
  en: second appeal, 2nd appeal
  hi: द्वितीय अपील, दितीय अपील, दूसरी अपील, सेकंड अपील, dwitiya appeal, dusri appeal, second apil
  broader: appeal, commission
complaint:
  en: complaint, complain
  hi: शिकायत, परिवाद, कंप्लेंट
silence:
  en: unanswered, no reply, no response, no answer, ignored, silent, silence, deemed refusal,
    sitting on, not responding, not replying, not replied
  hi: जवाब नहीं, उत्तर नहीं, reply nahi, चुप्पी, अनदेखी
unsatisfactory:
  en: incomplete, vague, irrelevant, misleading, false, wrong, incorrect, evasive, unsatisfactory,
    not satisfied, unsatisfied, dissatisfied, unhappy, half, fake, lied, lies, fabricated,
    illegible, unreadable, useless, skipped, contradictory
  hi: अधूरी, अपूर्ण, आधी, गोलमोल, गोल मोल, भ्रामक, गलत, झूठी, असंतुष्ट, संतुष्ट नहीं, गुमराह, फर्जी,
    अस्पष्ट, उल्टा, टालमटोल, असत्य
notAccepted:
  en: not accepting, not accept, refused to accept, refusing to take, refused to receive,
    not taking, wont take, wont accept, came back, sent back, undelivered, envelope, unclaimed,
    was returned, returned my, application returned, letter returned, post returned, rti returned
  hi: लेने से मना, लेने से इनकार, लेने से इंकार, नहीं ले रहे, नहीं लिया, नहीं लेते, ले नहीं,
    स्वीकार नहीं, वापस आ, लौटा, लिफाफा, वापस कर, जमा नहीं
summons:
  en: summon, civil court powers, powers of civil court, call for records, call the file,
    requisition, on oath, affidavit, inquire
  hi: समन, तलब, सम्मन, शपथ पत्र, हलफनामा
direct:
  en: directly, direct, straight, skip, bypass, without first appeal, without appeal,
    without filing appeal
  hi: सीधे, डायरेक्ट, बिना अपील, बिना प्रथम अपील, bina appeal
hearing:
  en: hearing, attend, appear, present, absent, absence, video conference, vc, adjournment,
    postpone, ex parte, written submission, argue, rejoinder
  hi: सुनवाई, पेशी, हाजिर, उपस्थित, अनुपस्थित, वीडियो कॉन्फ्रेंस, बहस, बुलाया, जाना जरूरी,
    जाना पड़ेगा
order:
  en: order, decision, direction, decide, disposed, disposal
  hi: आदेश, फैसला, निर्णय, निर्देश, ऑर्डर, निपटारा, निस्तारण
nonCompliance:
  en: comply, compliance, noncompliance, disobey, not following, not followed, not obeying,
    not implemented, despite, in spite of, inspite, enforce, execution, flouting, binding, won
  hi: पालन, अनुपालन, अवहेलना, बावजूद, नहीं मान, मान नहीं, अमल, उल्लंघन, बाध्यकारी, जीत
enclosures:
  en: attach, enclose, enclosures, annexure, checklist, index, documents required, documents needed,
    which documents, what documents
  hi: संलग्न, कौन से कागज, कौन से दस्तावेज, साथ में
burdenOfProof:
  en: burden of proof, burden, onus, prove
  hi: साबित, सबूत का भार
penalty:
  en: penalty, fine, punish, penalise, penal, 25000, 250, 25k, show cause, showcause, jailed,
    go to jail
  hi: जुर्माना, दंड, शास्ति, सजा, पेनल्टी, अर्थदंड, फाइन, 25 हजार, कारण बताओ, दंडित, जेल हो
discipline:
  en: disciplinary, departmental action, action against, action on, action can be taken,
    what action, accountable, recovered, recovery, departmental enquiry, departmental inquiry,
    departmental proceedings
  hi: अनुशासनात्मक, अनुशासनिक, विभागीय कार्रवाई, विभागीय कार्यवाही, कार्रवाई, कार्यवाही, karvahi,
    एक्शन, वसूली, विभागीय जांच
malice:
  en: destroyed, destruction, tampered, deliberately, knowingly, intentionally, purposely, malafide,
    mala fide, obstruct, shredded, tore
  hi: नष्ट, जानबूझकर, जान बूझकर, जानबूझ, jaan bujh, दुर्भावना, जला दिया, जला दी, फाड़, छेड़छाड़
compensation:
  en: compensation, compensate, damages, loss, harassment, mental agony, reimburse, travel expenses,
    suffered, detriment
  hi: मुआवजा, हर्जाना, क्षतिपूर्ति, प्रतिपूर्ति, नुकसान, भरपाई, परेशानी, मानसिक, हानि
