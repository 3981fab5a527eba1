import { countVerifications, selectVerificationPage } from '../etp/list-queries.ts';
import type { VerificationRecord } from '../etp/queries.ts';
import type { ExportSource } from './source.ts';

export const verificationSource: ExportSource<VerificationRecord> = {
  sheetName: 'Verifications',
  countRecords: (context, filter) =>
    Object.values(countVerifications(context, filter)).reduce((sum, count) => sum + count),
  selectPage: selectVerificationPage,
  columns: [
    { header: 'Pass no', width: 24, getValue: (row) => row.passNo },
    { header: 'Checked', format: 'dateTime', getValue: (row) => row.at },
    { header: 'Office', format: 'office', getValue: (row) => row.officeId },
    { header: 'Checkpost', getValue: (row) => row.checkpostName },
    { header: 'Operator', getValue: (row) => row.operatorName },
    { header: 'Verdict', width: 12, getValue: (row) => row.verdict },
    { header: 'Reasons', width: 32, getValue: (row) => row.reasons.join(', ') },
    { header: 'Vehicle seen', getValue: (row) => row.seenVehicleRegNo },
    { header: 'Vehicle on pass', getValue: (row) => row.pass?.vehicleRegNo },
    { header: 'Mineral', getValue: (row) => row.pass?.mineral },
    { header: 'Tonnes weighed', format: 'number', width: 16, getValue: (row) => row.observedQuantityTonnes },
    { header: 'Tonnes on pass', format: 'number', width: 16, getValue: (row) => row.pass?.quantityTonnes },
    { header: 'Remark', width: 40, getValue: (row) => row.remark },
    { header: 'Review', width: 10, getValue: (row) => row.reviewStatus },
    { header: 'Review note', width: 40, getValue: (row) => row.reviewNote },
  ],
};
