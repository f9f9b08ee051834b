import type { Channel } from '../../../core/channels';
import { useCatalogProduct } from '../../hooks/useCatalogProduct';
import { useMaskedName } from '../../hooks/useMaskedName';
import PicturedTitle from './PicturedTitle';

type ProductIdentityProps = {
  channel: Channel;
  asin: string;
  /** A title from a report, shown while the catalogue has none. */
  reportTitle?: string;
  /** Also shown in privacy mode, so it must not identify the product. */
  subtitle?: string;
};

/** The only component that shows a product's title, image or ASIN, so privacy mode hides them all. */
export default function ProductIdentity({
  channel,
  asin,
  reportTitle,
  subtitle,
}: ProductIdentityProps) {
  const maskedName = useMaskedName('product', channel.sellerId, asin);
  const product = useCatalogProduct(channel, asin, maskedName === null);

  if (maskedName !== null) {
    return <PicturedTitle title={maskedName} detail={subtitle} placeholderIcon="eye-off-outline" />;
  }
  const title = product?.title ?? reportTitle;
  return (
    <PicturedTitle
      title={title || asin}
      detail={[subtitle, title && asin].filter(Boolean).join(' · ')}
      imageUrl={product?.imageUrl}
      placeholderIcon="package-variant-closed"
    />
  );
}
