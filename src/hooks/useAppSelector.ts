import { useSelector } from 'react-redux';

import type { StoredState } from '@/src/types/state';

export const useAppSelector = useSelector.withTypes<StoredState>();
