title:
  en: State board or university examination
  hi: राज्य बोर्ड या विश्वविद्यालय की परीक्षा
authorityIds: [school-board, state-university]
trap:
  en: File before the answer books are destroyed. For a private college, ask the university that it is
    affiliated to.
  hi: उत्तर पुस्तिकाएँ नष्ट होने से पहले आवेदन करें। निजी कॉलेज के लिए उससे संबद्ध विश्वविद्यालय से
    पूछें।
questions:
  - en: A certified copy of my evaluated {paperName} answer book in {examName}, roll number
      {rollNumber}.
    hi: "{examName} में अनुक्रमांक {rollNumber} की {paperName} की मेरी जाँची हुई उत्तर पुस्तिका की
      प्रमाणित प्रति।"
  - en: A copy of my entry in the tabulation register for this examination.
    hi: इस परीक्षा के अंक सारणी रजिस्टर में मेरी प्रविष्टि की प्रति।
  - en: A copy of the issue or dispatch entry for my marksheet and certificate or degree for this
      examination.
    hi: इस परीक्षा की मेरी अंकतालिका और प्रमाणपत्र या डिग्री जारी करने या भेजने की प्रविष्टि की प्रति।
terms:
  defining: $board $exam, $board $marksheet, $board $marks, high school $marksheet, हाई स्कूल
    $marksheet, हाई स्कूल सनद, high school $certificate, हाई स्कूल $exam, madhyamik $exam, 10 th
    $certificate, 12 th $certificate, sslc, $university answer sheet, $university $exam $copy,
    $university revaluation, $university $copy, semester $copy, semester answer, $board paper,
    $board पेपर, $board की $copy, $board ki $copy
  strong: $marksheet, mark sheet, marks card, answer sheet, answersheet, answer book, answer script,
    answer $copy, uttar pustika, उत्तर पुस्तिका, आंसर शीट, revaluation, reevaluation, rechecking,
    recheck, retotalling, scrutiny, पुनर्मूल्यांकन, स्क्रूटनी, matric, मैट्रिक, intermediate, inter,
    इंटर, हाईस्कूल, 10 th, 12 th, class 10, class 12, tenth, twelfth, plus two, dasvi, barahvi,
    दसवीं, बारहवीं, 10 वीं, 12 वीं, $exam $copy, सनद, sanad, compartment, कंपार्टमेंट,
    supplementary, सप्लीमेंट्री, पूरक $exam, practical $marks, प्रैक्टिकल, internal $marks, grace
    $marks, evaluated, मूल्यांकन, कॉपियां, रीचेकिंग, रिचेकिंग, पुनर्गणना, 10 vi, 12 vi, dasvin,
    दसवी, बारहवी, madhyamik, higher secondary, हायर सेकेंडरी, $copy check, $copy जांच, $copy dekhni,
    $copy देखनी, back paper, बैक पेपर, $board $copy
  weak: $marks, $exam, फेल, maths, physics, chemistry, गणित, पेपर, question paper, my paper
  supporting: fail, $correction
