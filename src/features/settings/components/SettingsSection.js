import { ListGroup, SectionLabel, Stack } from '../../../components';

const SettingsSection = ({ title, children }) => (
  <Stack gap="sm">
    <SectionLabel>{title}</SectionLabel>
    <ListGroup>{children}</ListGroup>
  </Stack>
);

export default SettingsSection;
