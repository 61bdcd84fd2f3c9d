export const PARTNER_LINK_LISTS = ['accepted', 'incoming', 'sent'] as const;
