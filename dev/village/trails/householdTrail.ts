import type { DemoTrail } from './demoTrail';

export const HOUSEHOLD_TRAIL: DemoTrail = {
  id: 'GRANDAD2',
  name: 'From Our House to Grandad’s',
  kind: 'household',
  description:
    'Mum says it isn’t a competition. Grandad says it is. Come and see both our houses: it’s just the right length for a walk in pyjamas and wellies. By Amara, aged 8.',
  magicWord: null,
  treatText: null,
  isVotingOpen: false,
  stops: [
    {
      name: 'Our Penguin Party',
      site: '15 Hazel Grove',
      lookFor: 'Seven penguins sliding down the porch roof.',
      about:
        'We made them out of milk bottles. The one going down backwards is my brother’s, and he says it is on purpose.',
    },
    {
      name: 'Grandad’s North Pole',
      site: '14 Robin Close',
      isPhotoPoint: true,
      lookFor: 'Two boots sticking out of the chimney.',
      about:
        'Grandad starts putting up his lights in October. Post your letter to Santa in the red box by the gate, and wave if you see him at the window.',
    },
  ],
};
