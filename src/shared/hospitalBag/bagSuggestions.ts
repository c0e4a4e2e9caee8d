import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BagCategory } from './bagItemRecord';
export const BAG_CATEGORY_NAMES: Record<BagCategory, MessageDescriptor> = {
  papers: msg`Papers`,
  labor: msg`For labor`,
  afterBirth: msg`For you, afterward`,
  baby: msg`For the baby`,
};

/** The keys of each category are stored as `suggestionCode`, so they never change. */
export const BAG_SUGGESTIONS: Record<BagCategory, Record<string, MessageDescriptor>> = {
  papers: {
    notes: msg`Maternity notes`,
    birthPlan: msg`Birth plan`,
    money: msg`Money for parking or a taxi`,
  },
  labor: {
    looseTop: msg`An old, loose nightgown or T-shirt`,
    medicines: msg`Your regular medicines`,
    charger: msg`Phone and charger`,
    snacks: msg`Snacks and drinks`,
    lipBalm: msg`Lip balm and hair ties`,
    fan: msg`A fan or water spray`,
    pillow: msg`A pillow`,
    music: msg`Music or a book`,
  },
  afterBirth: {
    pads: msg`Maternity pads`,
    underwear: msg`Large cotton underwear`,
    nightwear: msg`Nightwear, robe and slippers`,
    bras: msg`Soft bras and breast pads`,
    nippleCream: msg`Nipple cream`,
    toiletries: msg`Toiletries and a towel`,
    clothes: msg`Clothes for going home`,
  },
  baby: {
    sleepsuits: msg`Sleepsuits and bodysuits`,
    hat: msg`Hat, mittens and socks`,
    diapers: msg`Diapers, bags and barrier cream`,
    muslins: msg`Muslins and cotton wool`,
    blanket: msg`A blanket`,
    outfit: msg`An outfit for going home`,
    formula: msg`Ready-made formula, if not breastfeeding`,
    carSeat: msg`Car seat`,
  },
};
