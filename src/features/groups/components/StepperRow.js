import { ListRow, Stepper } from '../../../components';

const StepperRow = ({ title, subtitle, ...stepperProps }) => (
  <ListRow
    title={title}
    subtitle={subtitle}
    trailing={<Stepper label={title} {...stepperProps} />}
  />
);

export default StepperRow;
