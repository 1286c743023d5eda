export const tracking = {
  notificationTitle: 'Walking {{trailName}}',
  notificationText: 'Your guide is leading the way. Location stops when you pause or leave.',
  serviceFailed:
    'Pocket mode couldn’t start. Keep the screen on, or pause and resume to try again.',
};
