import type { DemoTrail } from './demoTrail';

// Neighbouring shops are closer together than two default radii.
const SHOP_RADIUS_M = 20;

export const SHOP_TRAIL: DemoTrail = {
  id: 'PARADE25',
  name: 'Windows of Wonder',
  kind: 'business',
  description:
    'Five shops, five windows and one Golden Bauble to be won. Each window hides a letter. Press your nose to the glass, then vote for the one you love best. The windows stay lit until 10 pm.',
  magicWord: 'BELLS',
  treatText: 'Show your code at Humbug’s for a sugar mouse, pink or white.',
  isVotingOpen: true,
  stops: [
    {
      name: 'Bevan’s Bakery',
      site: '8 Market Street',
      radiusM: SHOP_RADIUS_M,
      letterIndex: 0,
      lookFor: 'All of Hollybridge in gingerbread. Can you find where you’re standing?',
      about:
        'It took eleven days and nine kilos of icing. The river is melted boiled sweets, and the church has been rebuilt twice because somebody keeps eating the tower.',
    },
    {
      name: 'The Book Burrow',
      site: '16 Market Street',
      radiusM: SHOP_RADIUS_M,
      letterIndex: 2,
      lookFor: 'A paper forest, with a fox reading by torchlight.',
      about:
        'Every tree was folded from a book too worn to sell. The Saturday story club cut the snowflakes, and no two are alike.',
    },
    {
      name: 'Nuts & Bolts',
      site: '3 The Parade',
      radiusM: SHOP_RADIUS_M,
      letterIndex: 4,
      lookFor: 'A reindeer made of tools. What are his antlers?',
      about:
        'Rusty has a watering-can head, a bicycle-lamp nose and paintbrush legs. Wave at the window and he nods back.',
    },
    {
      name: 'Petal & Pine',
      site: '12 The Parade',
      radiusM: SHOP_RADIUS_M,
      letterIndex: 1,
      isPhotoPoint: true,
      lookFor: 'A wreath big enough for the whole family to stand in.',
      about:
        'The holly comes from Holly Copse and the ivy from behind the school. Have a sniff: there are forty dried oranges in there too.',
    },
    {
      name: 'Humbug’s Sweet Shop',
      site: '3 Café Row',
      radiusM: SHOP_RADIUS_M,
      letterIndex: 3,
      lookFor: 'A toy train with a sugar mouse in every wagon.',
      about:
        'The Peppermint Express has run round this window every Christmas since 1974, and has been late only once, because of the cat.',
    },
  ],
};
