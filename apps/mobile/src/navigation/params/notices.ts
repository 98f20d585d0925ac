export type NoticesTabs = { Inbox: undefined };
