// `--import tsx` leaves worker threads out on Node 20. Only a server run from source loads this.
import { register } from 'tsx/esm/api'

register()
