import { tokenizeText } from './text';

/** Function words, normalized. They identify a text's language but not its subject. */
export const ENGLISH_STOP_WORDS: ReadonlySet<string> = new Set(
  tokenizeText(`a about after again all also am an and any are as at be because been being but by
    can cannot cant could did didnt do does doesnt doing dont even for from get gets getting got
    had has have having he her here him his how i if im in into is isnt it its just kindly me
    my myself no nor not now of on only or our out please pls plz said say saying says shall she
    should sir so some still such than that the their them then there these they this those to
    under up us v vs very want wants was we were what whats when where whether which while who whom
    whose why will with wont would yet you your`),
);

export const HINDI_STOP_WORDS: ReadonlySet<string> = new Set(
  tokenizeText(`अगर अपना अपनी अपने अब अभी आप इन इस इसका इसकी इसके इसमें इसे उन उनका उनकी उनके उस
    उसका उसकी उसके उसे एक और कब कर करके करता करती करते करना करनी करने करूं करे करें कहां का कि किया
    किस किसी की कुछ के कैसे को कोई कौन क्या क्यों गई गए गया गयी गये चाहिए चाहिये जब जा जाए जाता जाती
    जी जो तक तब तो था थी थे न नही नहीं ना ने पर पे फिर बारे भी मुझे में मे मेरा मेरी मेरे मैं मैंने यह या
    ये रहा रही रहे लिए लिये लेकिन वह वाला वाली वाले वालों वे वो सकता सकती सकते सा सी से हम हमारे हमें ही
    हुआ हुई हुए हूं है हैं हो होगा होगी होता होती होते होना होनी होने हमारा हमारी उसने उन्होंने इनका इनकी इनके
    aap ab abhi agar apna apne apni aur bare baare bhi chahie chahiye chaiye gai gaya gaye gayi
    gya gye gyi h hai hain ham hame he hi ho hoga hogi hona hone honi hota hote hoti hu hua hue hui
    hum hume hun is iska iske iski isme ja jab jata jati jaye ji jo k ka kab kaha kahan kaise kar
    kare karen karein karke karna karne karni karta karte karti karu kaun ke kese ki kis kisi kiya ko
    koi kon kr kre krna krne krni krta krte kuch kya kyon kyu kyun lekin liye mai main maine me mein mera mere meri
    mujhe na nahi nahin nai ne nhi ni par pe phir pr raha rahe rahi rha rhe rhi sa sakta sakte sakti se
    si skta skte skti tab tak tha the thi to toh us uska uske uski vo wala wale wali walo wo ya ye yeh
    hamara hamare hamari humare inka inke inki ise ismein unka unke unki usne unhone walon yah`),
);

/** Whether a normalized word is a function word of English, Hindi or romanised Hindi. */
export function isStopWord(word: string): boolean {
  return ENGLISH_STOP_WORDS.has(word) || HINDI_STOP_WORDS.has(word);
}
