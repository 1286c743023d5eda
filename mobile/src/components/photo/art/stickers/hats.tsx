import { Path } from 'react-native-svg';
import { HollySprigs } from '../HollySprigs';
import { createMotif, createPompom, createSnowflake, SPARKLE_PATH, WHITE_POMPOM } from '../motifs';
import { palette } from '../palette';
import { createPlacement, createSequence } from '../paths';
import { Dots, Mirrored, Repeat, Stroke } from '../shapes';

const FUR_BRIM = createSequence(7, index =>
  createPlacement(24 + index * 11.5, 88 + (index - 3) ** 2 * 0.7, 1.3, index * 4),
);

export const santaHat = (
  <>
    <Path d="M66 14C92 12 108 34 110 62L100 64C97 52 90 44 78 42Z" fill={palette.darkRed} />
    <Path d="M21 88C22 50 38 16 66 14C84 13 88 28 87 42C92 56 96 72 96 88Z" fill={palette.red} />
    <Path
      d="M87 42C92 56 96 72 96 88H21L22 79Q52 65 82 73Q87 56 80 34Q85 37 87 42Z"
      fill={palette.darkRed}
      fillOpacity={0.5}
    />
    <Stroke d="M35 54Q41 31 58 24" color={palette.lightRed} width={4.5} />
    <Repeat motif={WHITE_POMPOM} at={[...FUR_BRIM, createPlacement(106, 65, 1.25)]} />
  </>
);

export const elfHat = (
  <>
    <Path d="M62 10C44 2 24 12 17 34C28 23 38 22 50 30Z" fill={palette.darkGreen} />
    <Path
      d="M24 90C34 68 46 50 45 30C44 20 42 16 38 12C62 0 78 24 84 48C88 64 92 76 96 90Z"
      fill={palette.green}
    />
    <Path
      d="M45 31Q58 22 72 22L77 31Q60 31 44 41ZM39 57Q62 45 84 48L87 59Q60 55 34 68Z"
      fill={palette.cream}
    />
    <Path
      d="M66 15C76 25 81 36 84 48C88 64 92 76 96 90H82C80 62 76 36 66 15Z"
      fill={palette.pine}
      fillOpacity={0.25}
    />
    <Stroke
      d="M24 82Q60 68 96 82L103 102L86 93L79 103L68 90L60 101L52 90L41 103L34 93L17 102Z"
      color={palette.red}
      width={4}
      isFilled
    />
    <Stroke d="M26 81Q60 68 94 81" color={palette.lightRed} width={4} />
    <Dots at="16,104 41,106 60,104 79,106 104,104" r={4.2} fill={palette.gold} />
    <Dots at="16,39" r={9} fill={palette.gold} />
    <Stroke d="M8.5 38H23.5M16 42V47" color={palette.darkGold} width={2.2} />
    <Dots at="13,34" r={1.8} fill={palette.lightGold} />
  </>
);

export const bobbleHat = (
  <>
    <Path d="M22 90C20 52 36 32 60 32S100 52 98 90Z" fill={palette.blue} />
    <Path d="M27 57Q60 45 93 57Q96 65 97 74Q60 62 23 74Q24 65 27 57Z" fill={palette.white} />
    <Stroke d="M29 67l7-8l8 4.5l8-7.5l8 6l8-6l8 7.5l8-4.5l7 8" color={palette.red} width={3} />
    <Dots at="42,45 54,42.5 66,42.5 78,45" r={2} fill={palette.white} />
    <Stroke d="M22 84Q60 72 98 84V101Q60 90 22 101Z" color={palette.darkBlue} width={8} isFilled />
    <Stroke
      d="M25 85v13M35 82v13M45 80.5v13M55 80v13M65 80v13M75 80.5v13M85 82v13M95 85v13"
      color={palette.blue}
      width={3}
    />
    <Repeat
      motif={createPompom(palette.red, palette.darkRed)}
      at={[createPlacement(60, 22, 1.6)]}
    />
  </>
);

export const crown = (
  <>
    <Stroke d="M28 80L33 36L48 58H72L87 36L92 80Z" color={palette.darkGold} width={4} isFilled />
    <Stroke
      d="M25 92L14 44L41 66L60 28L79 66L106 44L95 92Q60 82 25 92Z"
      color={palette.gold}
      width={5}
      isFilled
    />
    <Stroke d="M25 91Q60 81 95 91" color={palette.red} width={10} />
    <Dots at="30,90 45,87 60,86 75,87 90,90" r={2} fill={palette.lightGold} />
    <Dots at="13,41 60,24 107,41" r={5.5} fill={palette.lightGold} />
    <Stroke d="M60 53L67 63L60 73L53 63Z" color={palette.purple} width={3} isFilled />
    <Dots at="31,74 89,74" r={4.5} fill={palette.green} />
    <Dots at="58,60 29.5,72.5 87.5,72.5" r={1.5} fill={palette.white} />
  </>
);

export const topHat = (
  <>
    <Path
      d="M8 88C8 78 30 84 60 84S112 78 112 88C112 100 86 105 60 105S8 100 8 88Z"
      fill={palette.slate}
    />
    <Path d="M26 24H94Q87 56 88 88Q60 98 32 88Q33 56 26 24Z" fill={palette.slate} />
    <Path
      d="M76 24H94Q87 56 88 90Q60 101 32 90V86H72Q72 54 76 24Z"
      fill={palette.coal}
      fillOpacity={0.5}
    />
    <Path d="M31.5 68Q60 77 88.5 68L88 86Q60 95 32 86Z" fill={palette.red} />
    <Stroke d="M38 44Q40 53 40 62" color={palette.white} width={4} opacity={0.3} />
    <Path
      d="M23 24C23 10 97 10 97 24C97 32 91 33 86 31C84 41 73 41 71 33C65 37 58 36 55 33C50 39 41 38 39 31C32 34 23 32 23 24Z"
      fill={palette.white}
    />
    <HollySprigs at={[createPlacement(78, 76, 0.27, -25)]} />
  </>
);

export const antlers = (
  <>
    <Mirrored>
      <Stroke
        d="M45 84C42 62 24 52 22 14M36 62Q16 62 8 46M30 50Q46 42 46 26M24 34Q12 32 9 22"
        color={palette.ginger}
        width={9}
      />
      <Stroke
        d="M21 14Q21.5 22 23 28M45 26Q45 33 42 37M8 45Q11 52 17 56"
        color={palette.tan}
        width={3}
      />
      <Path d="M34 92C30 76 16 70 3 73C4 90 18 99 34 92Z" fill={palette.brown} />
      <Path d="M29 89C25 81 18 78 11 78C14 86 20 90 29 89Z" fill={palette.pink} />
    </Mirrored>
    <Stroke d="M25 110C28 74 92 74 95 110" color={palette.red} width={7} />
    <HollySprigs at={[createPlacement(60, 83, 0.24)]} />
  </>
);

export const halo = (
  <>
    {[26, 18].map(width => (
      <Stroke
        key={width}
        d="M18 62a42 14 0 0 1 84 0a42 14 0 0 1-84 0"
        color={palette.gold}
        width={width}
        opacity={0.16}
      />
    ))}
    <Stroke d="M18 62a42 14 0 0 1 84 0" color={palette.darkGold} width={8} />
    <Stroke d="M18 62a42 14 0 0 0 84 0" color={palette.gold} width={9} />
    <Stroke d="M28 70Q40 75 58 75" color={palette.lightGold} width={3} />
    <Repeat
      motif={createMotif(SPARKLE_PATH, palette.lightGold)}
      at={[
        createPlacement(24, 30, 1),
        createPlacement(62, 24, 0.6),
        createPlacement(98, 34, 1.2),
        createPlacement(92, 92, 0.7),
      ]}
    />
  </>
);

export const earmuffs = (
  <>
    <Stroke d="M19 76C14 4 106 4 101 76" color={palette.darkPurple} width={8} />
    <Dots at="21,54 29,37 43,26 60,22 77,26 91,37 99,54" r={2} fill={palette.white} />
    <Repeat
      motif={createPompom(palette.pink, palette.lightRed)}
      at={[createPlacement(19, 82, 1.85), createPlacement(101, 82, 1.85)]}
    />
    <Repeat
      motif={createSnowflake(palette.white, 9)}
      at={[createPlacement(18, 80, 0.19), createPlacement(100, 80, 0.19)]}
    />
  </>
);
