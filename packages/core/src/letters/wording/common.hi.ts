import { BLANK } from '../letter';
import type { CommonWording } from './common.en';

// Hindi letters use passive and nominal forms, which do not mark the writer's gender.

function describeInstrument(name: string): CommonWording['payments']['postalOrder'] {
  return {
    sentence: ({ feeName, amount, number, payee }) =>
      `${feeName} के रूप में ${amount} का ${name} संख्या ${number} संलग्न है, जो ${payee} को देय है।`,
    enclosure: ({ amount, number }) => `${amount} का ${name} संख्या ${number}`,
  };
}

export const commonHi: CommonWording = {
  to: 'सेवा में,',
  subjectLabel: 'विषय:',
  salutation: 'महोदय/महोदया,',
  centralPio: 'केंद्रीय लोक सूचना अधिकारी',
  statePio: 'लोक सूचना अधिकारी',
  enclosuresHeading: 'संलग्नक:',
  bplProof: 'गरीबी रेखा से नीचे (बीपीएल) के कार्ड या प्रमाणपत्र की प्रति',
  closing: 'सादर,',
  phoneLabel: 'फ़ोन:',
  emailLabel: 'ईमेल:',
  placeLabel: 'स्थान:',
  dateLabel: 'दिनांक:',
  payments: {
    postalOrder: describeInstrument('भारतीय पोस्टल ऑर्डर'),
    demandDraft: describeInstrument('डिमांड ड्राफ़्ट'),
    bankersCheque: describeInstrument('बैंकर्स चेक'),
    online: {
      sentence: ({ feeName, amount }) => `${amount} का ${feeName} ऑनलाइन जमा किया जा रहा है।`,
    },
    cash: {
      sentence: ({ feeName, amount, number }) =>
        `${amount} का ${feeName} रसीद संख्या ${number} द्वारा नकद जमा किया गया है।`,
    },
    courtFeeStamp: {
      sentence: ({ feeName, amount }) =>
        `${feeName} के रूप में ${amount} का कोर्ट फ़ीस स्टांप इस पत्र पर लगाया गया है।`,
    },
    nonJudicialStamp: {
      sentence: ({ feeName, amount }) => `${amount} का ${feeName} गैर-न्यायिक स्टांप द्वारा दिया गया है।`,
      enclosure: ({ amount, number }) => `${amount} का गैर-न्यायिक स्टांप संख्या ${number}`,
    },
    treasuryChallan: {
      sentence: ({ feeName, amount, number }) =>
        `${amount} का ${feeName} ट्रेज़री चालान संख्या ${number} द्वारा जमा किया गया है।`,
      enclosure: ({ amount, number }) => `${amount} का ट्रेज़री चालान संख्या ${number}`,
    },
    moneyOrder: {
      sentence: ({ feeName, amount, number }) =>
        `${amount} का ${feeName} मनी ऑर्डर संख्या ${number} द्वारा भेजा गया है।`,
      enclosure: ({ amount, number }) => `${amount} के मनी ऑर्डर संख्या ${number} की रसीद`,
    },
    unspecified: {
      sentence: ({ feeName, amount }) => `${amount} का ${feeName} ${BLANK} द्वारा दिया गया है।`,
    },
  },
  transactionNumber: (number) => `लेन-देन संख्या ${number} है।`,
};
