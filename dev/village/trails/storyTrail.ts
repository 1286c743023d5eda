import type { DemoTrail } from './demoTrail';

export const STORY_TRAIL: DemoTrail = {
  id: 'STAR2PND',
  name: 'The Star in the Duck Pond',
  kind: 'organiser',
  description:
    'A very small star has fallen into Hollybridge’s duck pond, and she must be home before Santa sets off. Follow the lights from the green to the café, hear a chapter at every stop and collect the magic word that will send her back up. Fine for pushchairs. Hold hands along Ludlow Road.',
  magicWord: 'STARDUST',
  treatText:
    'Show your code at the Copper Kettle’s hatch for a hot chocolate and a star biscuit for each child. Open until 8 pm.',
  isVotingOpen: false,
  stops: [
    {
      name: 'The Duck Pond',
      site: [-33, 129],
      letterIndex: 0,
      isPhotoPoint: true,
      lookFor: 'The tall tree by the water. Can you find its upside-down twin?',
      about:
        'The village tree wears 2,000 golden lights, and the duck house has twelve of its own. Stand by the bench to fit both into your photo.',
      chapterText:
        'Seren was the smallest star in the sky. One night she leaned out to look at the lights of Hollybridge. She leaned a little further. And a little further. Splash!\n\n“Do you mind?” said Dilys the duck. “That’s my bedroom.”\n\nBut the cold water had put Seren’s twinkle right out, and a star can’t fly without it.\n\n“Hop on my back,” said Dilys. “We’ll borrow you some light.”',
    },
    {
      name: 'St Mary’s Church',
      site: 'St Mary’s Church',
      letterIndex: 3,
      lookFor: 'Jam-jar lanterns up the path, and an owl hiding over the gate.',
      about:
        'Every child at Hollybridge School painted one of these lanterns. The willow owl was woven by the bell-ringers, who call him Gerald.',
      chapterText:
        'Gerald the owl was counting lanterns at St Mary’s.\n\n“Please,” sniffed Seren, “have you any light to spare?”\n\n“Light is funny stuff,” said Gerald. “Give some away, and you still have just as much.” He tipped a drop of candlelight on to her head.\n\nPing! One of her five points began to glow. And the lantern shone as brightly as ever.',
    },
    {
      name: 'The Snowman Family',
      site: '13 Tŷ Gwyn Close',
      letterIndex: 5,
      isPhotoPoint: true,
      lookFor: 'Five glowing snowmen. Which one has lost his hat?',
      about:
        'The Pritchards add a snowman for each new grandchild. The smallest arrived in October. Leave a gap in the row and you can join the family photo.',
      chapterText:
        'At the very end of the close, the littlest snowman was crying ice cubes. The wind had blown his hat under the hedge, where it was much too dark to look.\n\nSeren had only one small light, but in she crawled. And out she came, wearing a hat!\n\nThe snowman gave her a frosty, silvery kiss.\n\nPing! That made two.',
    },
    {
      name: 'Gingerbread Cottage',
      site: '25 St Mary’s Lane',
      letterIndex: 1,
      lookFor: 'Candy canes along the fence. Count the red ones!',
      about:
        'Mrs Okafor ran the bakery for thirty years, and now she ices her house instead. The giant sweets on the roof are really painted cake tins.',
      chapterText:
        'Next came a cottage that smelled of cinnamon.\n\n“Don’t eat the fence,” said Seren.\n\n“I wasn’t,” said Dilys, with her beak full.\n\nA mouse in an apron popped out. “You’re shivering, my lovely! Come and sit by my oven.” Seren sat until she was as warm as toast, and very nearly the same colour.\n\nPing! That made three.',
    },
    {
      name: 'The Old Mill',
      site: 'The Old Mill',
      letterIndex: 7,
      isPhotoPoint: true,
      lookFor: 'Blue lights tumbling over the water wheel, and an otter on the bank.',
      about:
        'The mill ground its last flour in 1952, but the wheel still turns, and it powers every bulb you can see. The best view is from the footbridge.',
      chapterText:
        'At the mill, an otter was juggling moonbeams.\n\n“Catch one if you can!” he called. “They’re at the top of the wheel.”\n\nIt looked ever so high. “What if I fall again?” whispered Seren.\n\n“Then I’ll fish you out again,” said Dilys.\n\nSo up went Seren, round and over, with a whoosh and a giggle.\n\nPing! That made four.',
    },
    {
      name: 'Reindeer Rest',
      site: '29 Orchard Way',
      letterIndex: 2,
      lookFor: 'Nine reindeer across two gardens. One has a red nose.',
      about:
        'The Khans and the Bevans took down the fence between their gardens so that the whole team could land. Carrots may be left in the bucket.',
      chapterText:
        'In Orchard Way, nine reindeer were frowning at a map.\n\n“We always turn left at the smallest star,” they said, “but tonight she isn’t there! How will we ever find Hollybridge?”\n\n“You steer by me?” said Seren. She had always thought she was too little to matter.\n\n“Dilys,” she said, “waddle faster!”',
    },
    {
      name: 'The Toll House',
      site: 'The Toll House',
      letterIndex: 6,
      lookFor: 'One little lamp in the top window, with a robin beside it.',
      about:
        'It once cost a penny to take a pig over this bridge. The lamp is lit every December night for anyone on their way home. The road is busy here, so keep little hands held.',
      chapterText:
        'They needed just one more light. But the Toll House was dark, and on the sill sat a robin, too frightened to sleep.\n\nSeren looked at her four bright points. Then she remembered what the owl had said.\n\n“Have some of mine,” she whispered, and she lit the robin’s lamp.\n\nPing! The fifth point lit up all by itself. It was the brightest of them all.',
    },
    {
      name: 'The Copper Kettle Café',
      site: '17 Café Row',
      letterIndex: 4,
      lookFor: 'A giant kettle pouring stars. Then look up: is Seren home?',
      about:
        'Owen and Priya cut all 300 stars from old coffee tins. There is a bench for tired legs, and a bowl of water for dogs and ducks.',
      chapterText:
        'Everyone was waiting at the café. Seren hugged Dilys tight and climbed on to the spout of the big copper kettle. It rumbled. It rattled. All it needed was the magic word. Can you shout it?\n\nWhoosh! Up she flew, over the mill, over the church, all the way home.\n\nLook up, and you might see her twinkling. That’s Seren, saying goodnight to a duck.',
    },
  ],
};
