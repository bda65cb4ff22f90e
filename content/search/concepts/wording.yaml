# Question words, negation and common verbs. They matter only in combination with other concepts.
not:
  en: no, not, never, didnt, dont, doesnt, isnt, wont, cant, cannot, hasnt, havent, nothing, nobody,
    none, non, failed to, fails to, yet to
  hi: नहीं, नही, ना, न, nhi, nai
without:
  en: without, with out
  hi: बिना, बगैर
who:
  en: who, whom, whose, which officer, which person
  hi: कौन, kon, किसे, किसको, किसके, किससे, किसने, किस अधिकारी
where:
  en: where, which office, which department, which dept, which authority, which ministry
  hi: कहां, kaha, किधर, किस विभाग, किस दफ्तर, किस कार्यालय, किसके पास, kis office, kis department
how:
  en: how to, how do, how can, how should, procedure, process, steps, method, way to
  hi: कैसे, तरीका, प्रक्रिया, विधि, प्रोसेस
howMany:
  en: how many, number of, maximum, max, limit, total
  hi: कितने, अधिकतम, संख्या, सीमा, लिमिट
duration:
  en: how long, how many days, how much time, time limit, timelimit, time frame, timeframe,
    time period, deadline, last date, due date, by when, limitation, timeline, within how many,
    how soon, waiting time, waiting period, when will, extension of time, more time, extra time,
    extend, reply time, response time, how much days
  hi: कितने दिन, कितना समय, कब तक, समय सीमा, अवधि, मियाद, अंतिम तिथि, आखिरी तारीख, कितना टाइम,
    kitna time, कितने महीने, समयसीमा, समयावधि, और समय, समय बढ़ा
elapsedTime:
  en: days, month, weeks, long time, still waiting, till now, till date, so far, pending
  hi: महीना, माह, दिन, हफ्ते, अभी तक, अब तक, आज तक, बीत, लंबित, पेंडिंग
late:
  en: late, delay, belated, overdue, after 30 days, after deadline, after due date, beyond 30 days,
    not on time
  hi: देर, देरी, विलंब, लेट, 30 दिन बाद, 30 दिन के बाद, समय पर नहीं
missed:
  en: missed, expired, lapsed, time barred, forgot, time is over, time over, days over, condonation,
    condone, crossed
  hi: निकल गया, निकल गई, nikal gayi, nikal gye, निकल गए, चूक, छूट गई, छूट गया, भूल, माफी, देरी माफ,
    समय खत्म, कालबाधित
nextStep:
  en: what next, next step, what to do, what can i do, what should i do, now what, what now, remedy,
    options, recourse, further
  hi: अब क्या, क्या करें, क्या करूं, kya kare, kya karu, आगे, उपाय
after:
  en: after, against, beyond
  hi: बाद, खिलाफ, विरुद्ध
apply:
  en: apply, file rti, file an rti, file a rti, filing, to file, i file, can file, submit, lodge,
    put rti, make rti, seek, use rti
  hi: लगाएं, लगाना, लगाते, लगाई, lagaye, डालें, डालना, दाखिल, दायर, जमा, अप्लाई, आवेदन कर, file kar,
    file kare, मांग सकता, mang sakte, लगा सकता, लगाऊं, डाल सकता, डाली, डालने, rti kar sakta,
    आरटीआई कर सकता
application:
  en: application, request, petition
  hi: आवेदन, अर्जी, दरख्वास्त, प्रार्थना पत्र, अनुरोध, एप्लीकेशन
rti:
  en: rti, right to information, the act, rti act
  hi: आरटीआई, सूचना का अधिकार, सूचना अधिकार, आर टी आई
information:
  en: information, info, details, data
  hi: सूचना, जानकारी, ब्योरा, विवरण, डिटेल
document:
  en: document, docs, papers, record, file, register
  hi: कागज, कागजात, दस्तावेज, रिकॉर्ड, रिकार्ड, अभिलेख, फाइल, पत्रावली, रजिस्टर
reply:
  en: reply, response, respond, answer, revert, heard back, hear back
  hi: जवाब, जबाब, जबाव, उत्तर, रिप्लाई
receive:
  en: received, came, come, arrived, got
  hi: मिला, आया, आई, aayi, प्राप्त, मिलने
give:
  en: give, gave, given, provide, share, supply, furnish, disclose, reveal, release
  hi: दिया, दी, देना, देता, दे रहा, de rahe, दे रही, देंगे, उपलब्ध
demand:
  en: asking, asked, demand, insist, charging, charged
  hi: मांग, मांगा, पूछ, मांगने, मांगता
required:
  en: necessary, compulsory, mandatory, must, need, required, have to, obligatory
  hi: जरूरी, अनिवार्य, आवश्यक, पड़ेगा, पड़ता, जरूरत, बाध्य
refusal:
  en: refuse, reject, deny, denial, decline, turned down, dismissed, withheld, withhold
  hi: मना, इनकार, इंकार, खारिज, अस्वीकार, निरस्त, रिजेक्ट, नामंजूर, अस्वीकृत, ठुकरा
covered:
  en: covered, cover, under rti, come under, comes under, fall under, applicable, ambit, purview,
    under the act, subject to, rti against, rti on, comes in rti, come in rti, work on, works on,
    rti apply, rti applies
  hi: दायरे, अंतर्गत, लागू, आता है, आती है, लगती है, लगता है, के तहत, rti me aata, ke under
meaning:
  en: meaning, definition, define, means, full form, stand for
  hi: मतलब, अर्थ, परिभाषा, फुल फॉर्म, किसे कहते
duty:
  en: duty, responsibility, responsible, role, obligation, functions, job of, liable, liability
  hi: कर्तव्य, जिम्मेदारी, जिम्मेदार, दायित्व, भूमिका, बाध्यता, का काम, के काम
power:
  en: power, jurisdiction, empowered
  hi: शक्ति, शक्तियां, ताकत, पावर, अधिकारिता
difference:
  en: difference, versus, vs, which one, better
  hi: अंतर, फर्क, बेहतर
