import { createAction } from '@reduxjs/toolkit';
import type { NotifierMessage } from '../../device/notifier/Notifier';

export const notifierMessageReceived = createAction<NotifierMessage>('notifier/messageReceived');
