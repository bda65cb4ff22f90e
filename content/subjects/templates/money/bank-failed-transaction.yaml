title:
  en: Failed or disputed bank transaction
  hi: असफल या विवादित बैंक लेन-देन
authorityIds: [public-bank, rbi]
trap:
  en: CCTV footage is overwritten quickly, so ask the branch in writing to preserve it. The
    recipient’s details are third-party information.
  hi: सीसीटीवी फ़ुटेज जल्दी मिट जाती है, इसलिए शाखा से उसे सुरक्षित रखने को लिखकर कहें। पैसा पाने वाले
    का विवरण तृतीय पक्ष की सूचना है।
questions:
  - en: A copy of the log of the transaction of {transactionDate} (reference {transactionNumber}) on my
      account {bankAccountNumber} at the {branchName} branch.
    hi: "{branchName} शाखा के मेरे खाते {bankAccountNumber} में {transactionDate} के लेन-देन (संदर्भ
      संख्या {transactionNumber}) के लॉग की प्रति।"
  - en: A copy of the ATM cash or payment system reconciliation record that covers this transaction.
    hi: इस लेन-देन से संबंधित एटीएम नकदी या भुगतान प्रणाली के मिलान रिकॉर्ड की प्रति।
  - en: A copy of the inquiry report and decision on my complaint about this transaction (number
      {complaintNumber}).
    hi: इस लेन-देन के बारे में मेरी शिकायत (संख्या {complaintNumber}) की जाँच रिपोर्ट और निर्णय की
      प्रति।
  - en: A copy of the bank's compensation policy in force on that date.
    hi: उस तारीख को लागू बैंक की क्षतिपूर्ति नीति की प्रति।
terms:
  defining: atm, एटीएम, upi, यूपीआई, neft, rtgs, imps, debit $card, credit $card, क्रेडिट कार्ड, डेबिट
    कार्ड, net banking, netbanking, transaction failed, aeps, $illegal transaction, wrong $account,
    galat $account, गलत $account, cash dispensed, cloned, skimming, auto debit, nach, ecs, $account
    $aadhaar $withdraw, $account $money $deduct, $account fraud, $account फ्रॉड
  strong: transaction, ट्रांजेक्शन, लेनदेन, $account $deduct, $account $withdraw, phonepe, gpay,
    google pay, chargeback, $money $transfer $account, $account $money गायब, $account $money gayab,
    otp, ओटीपी, debited, फोनपे, गूगल पे, bhim, swipe
  weak: reversed
  supporting: $bank, $deduct, cash, cctv, fraud, $account
