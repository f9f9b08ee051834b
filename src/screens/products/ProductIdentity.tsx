import type { Channel } from '../../../core/channels';

export default function ProductIdentity(_props: {
  channel: Channel;
  asin: string;
  reportTitle?: string;
  subtitle?: string;
}) {
  return null;
}
