import { useAnnouncement } from '../hooks/useAnnouncement';
import Notice from './Notice';

/** A `Notice` that reports the outcome of an action, so screen readers announce it. */
export default function StatusMessage(props) {
  useAnnouncement(props.message);
  return <Notice {...props} />;
}
