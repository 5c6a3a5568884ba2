import { FlexItem, Row } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { Skeleton } from '../../components/common/Skeleton.js';

export function NowSkeleton() {
  return (
    <>
      <Panel>
        <Skeleton $widthPct={36} $height={26} />
        <Row>
          <FlexItem>
            <Skeleton $height={84} />
          </FlexItem>
          <FlexItem>
            <Skeleton $height={84} />
          </FlexItem>
        </Row>
        <Skeleton $height={44} />
      </Panel>
      <Panel>
        <Skeleton $widthPct={80} $height={30} />
      </Panel>
      <Panel>
        <Skeleton $height={170} />
        <Skeleton $widthPct={70} $height={16} />
      </Panel>
    </>
  );
}
