import { sizes, spacing } from '../../theme/theme.js';
import { AppText, CaptionText } from './AppText.js';
import { CenteredColumn } from './flex.js';
import { Logo } from './Logo.js';

export function BrandHeading({ title, detail }) {
  return (
    <CenteredColumn $gap={spacing.tight}>
      <Logo size={sizes.largeIconSquare} />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <CaptionText align="center">{detail}</CaptionText>
    </CenteredColumn>
  );
}
