// Builds SIPp's XML scenarios. Each transaction is named after its CSeq number, which lets SIPp
// recognize a retransmitted response.

export function createSdp(payloadType = 0, direction = 'sendrecv') {
  return [
    'v=0',
    'o=- 1 [cseq] IN IP4 [local_ip]',
    's=-',
    'c=IN IP4 [media_ip]',
    't=0 0',
    `m=audio [media_port] RTP/AVP ${payloadType}`,
    `a=${direction}`,
  ].join('\n');
}

function formatRequest(
  method: string,
  cseq: number,
  { branch = `${cseq}`, toTag = '', header = '', sdp = '' },
) {
  const headers = [
    `Via: SIP/2.0/[transport] [local_ip]:[local_port];branch=z9hG4bK-[call_number]-${branch};rport`,
    'From: SIPp <sip:sipp@[local_ip]>;tag=[call_number]',
    `To: <sip:[field0]@[remote_ip]>${toTag}`,
    'Call-ID: [call_id]',
    `CSeq: ${cseq} ${method}`,
    'Contact: <sip:sipp@[local_ip]:[local_port]>',
    'Max-Forwards: 70',
    header,
    sdp && 'Content-Type: application/sdp',
    'Content-Length: [len]',
  ].filter(Boolean);
  return `<![CDATA[\n${method} sip:[field0]@[remote_ip] SIP/2.0\n${headers.join('\n')}\n\n${sdp}\n]]>`;
}

function createRequestStep(method: string, cseq: number, fields = {}) {
  return `<send retrans="500" start_txn="${cseq}">${formatRequest(method, cseq, fields)}</send>`;
}

function createAckStep(cseq: number, fields = {}) {
  const ack = formatRequest('ACK', cseq, { toTag: '[peer_tag_param]', ...fields });
  return `<send ack_txn="${cseq}">${ack}</send>`;
}

function createResponseStep(status: number, cseq: number, isOptional = false) {
  return `<recv response="${status}" response_txn="${cseq}" optional="${isOptional}"/>`;
}

function createInviteSteps(sdp: string) {
  return [
    createRequestStep('INVITE', 1, { sdp }),
    '<recv response="401" response_txn="1" auth="true"/>',
    createAckStep(1),
    createRequestStep('INVITE', 2, { sdp, header: '[authentication]' }),
    createResponseStep(100, 2, true),
  ];
}

/** A late response would change `[peer_tag_param]`, so the dialog's tag is kept in a variable. */
const DIALOG_FIELDS = { toTag: '[$toTag]' };

function createConnectSteps(offerSdp: string, answerSdp = '') {
  return [
    ...createInviteSteps(offerSdp),
    createResponseStep(180, 2, true),
    '<recv response="200" response_txn="2"><action>',
    '<ereg regexp=";tag=.*" search_in="hdr" header="To:" assign_to="toTag"/>',
    '</action></recv>',
    createAckStep(2, { ...DIALOG_FIELDS, branch: '2-ack', sdp: answerSdp }),
  ];
}

function createByeSteps(cseq: number) {
  return [createRequestStep('BYE', cseq, DIALOG_FIELDS), createResponseStep(200, cseq)];
}

export function createRefusalScenario(status: number, sdp = createSdp()) {
  return [
    ...createInviteSteps(sdp),
    createResponseStep(180, 2, true),
    createResponseStep(status, 2),
    createAckStep(2),
  ];
}

export const REGISTRATION_SCENARIO = [
  createRequestStep('REGISTER', 1),
  '<recv response="401" response_txn="1" auth="true"/>',
  createRequestStep('REGISTER', 2, { header: '[authentication]' }),
  createResponseStep(200, 2),
  createRequestStep('OPTIONS', 3),
  createResponseStep(200, 3),
];

export const CALL_SCENARIO = [...createConnectSteps(createSdp()), ...createByeSteps(3)];

export const LATE_OFFER_AND_HOLD_SCENARIO = [
  ...createConnectSteps('', createSdp()),
  createRequestStep('INVITE', 3, { ...DIALOG_FIELDS, sdp: createSdp(0, 'sendonly') }),
  createResponseStep(200, 3),
  createAckStep(3, { ...DIALOG_FIELDS, branch: '3-ack' }),
  createRequestStep('UPDATE', 4, { ...DIALOG_FIELDS, sdp: createSdp() }),
  createResponseStep(200, 4),
  ...createByeSteps(5),
];

export const CANCEL_SCENARIO = [
  ...createInviteSteps(createSdp()),
  createResponseStep(180, 2),
  `<send>${formatRequest('CANCEL', 2, {})}</send>`,
  '<recv response="200"/>',
  createResponseStep(487, 2),
  createAckStep(2),
];
