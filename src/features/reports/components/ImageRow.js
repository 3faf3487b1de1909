import { Children } from 'react';

import { constraints } from '../../../api/generated/constraints';
import { Fill, Row } from '../../../components';

export const MAX_IMAGE_COUNT = constraints.NewReport.images.maxItems;

/** Gives each child one of MAX_IMAGE_COUNT equal columns, however many children there are. */
const ImageRow = ({ children }) => {
  const tiles = Children.toArray(children);

  return (
    <Row align="flex-start">
      {Array.from({ length: MAX_IMAGE_COUNT }, (_, index) => (
        <Fill key={index}>{tiles[index]}</Fill>
      ))}
    </Row>
  );
};

export default ImageRow;
