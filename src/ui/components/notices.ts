import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';

export type PassingNotice = {
  /** A notice replaces the one before it on its topic. Also its test id. */
  topic: string;
  message: string;
  tone?: 'info' | 'warning' | 'danger';
};

export const useNotices = create<{
  notices: PassingNotice[];
  /** The places that could show them. The last is in front. */
  slots: string[];
}>(() => ({notices: [], slots: []}));

/** Long enough to read it, with one eye on the map. */
const shownMs = (message: string): number =>
  Math.max(6000, 90 * message.length);

const timers = new Map<string, ReturnType<typeof setTimeout>>();

export function hideNotice(topic: string): void {
  clearTimeout(timers.get(topic));
  if (!timers.delete(topic)) return;
  useNotices.setState(({notices}) => ({
    notices: notices.filter(notice => notice.topic !== topic),
  }));
}

/** Says something for a few seconds, on whichever screen is in front. */
export function showNotice(notice: PassingNotice): void {
  const {topic, message} = notice;
  hideNotice(topic);
  timers.set(
    topic,
    setTimeout(() => hideNotice(topic), shownMs(message)),
  );
  AccessibilityInfo.announceForAccessibility(message);
  useNotices.setState(({notices}) => ({notices: [notice, ...notices]}));
}
