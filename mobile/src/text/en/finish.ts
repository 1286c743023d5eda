export const finish = {
  title: 'You did it!',
  stops: 'Stops',
  distance: 'Walked',
  time: 'Time',
  readStory: 'Read the whole story',
  vote: 'Favourites and voting',
  treatTitle: 'Your treat',
  guess: 'Type the magic word',
  claim: 'Claim the treat',
  showTreat: 'Show the treat giver',
  refusal: {
    no_treat: 'This trail has no treat.',
    word_incomplete: 'There are still letters to find. Collect them all to claim your treat.',
    wrong_guess: 'That’s not quite the magic word. Have another go!',
  },
  wordComplete: 'Word complete!',
  code: 'Treat code',
  codeLabel: 'Treat code {{characters}}',
  codePending:
    'The code will appear when there is a signal. Until then, this screen shows that you found the whole word.',
};
