import { Stack } from './layout';
import ListGroup from './ListGroup';
import SectionLabel from './SectionLabel';

/** A ListGroup under a label. */
const ListSection = ({ title, children }) => (
  <Stack gap="sm">
    <SectionLabel>{title}</SectionLabel>
    <ListGroup>{children}</ListGroup>
  </Stack>
);

export default ListSection;
