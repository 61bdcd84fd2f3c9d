import { createAction } from '@reduxjs/toolkit';

import type { AccountData } from '../persistence/readAccountData';

/** The signed-in account's stored data is in memory. */
export const accountLoaded = createAction<Omit<AccountData, 'drafts'>>('session/accountLoaded');

/** No account is signed in any more. Every slice that belongs to one resets. */
export const sessionClosed = createAction('session/closed');
