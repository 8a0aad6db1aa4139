export { PillPicker } from '@/components/ui/pill-picker';
