import { wordings } from './moods';

/** Each step of a deal. `{deal}` is the noun for what the deal is for, and `{act}` its stem. */
export const STEPS = wordings`
  linked, fact: {deal}설 ‖ 의 {deal}설이 제기됐다
  linked, denied: {deal}설 일축 ‖ {deal}설을 일축했다
  monitoring, fact: {person} 주시 ‖ {person:을} 주시하고 있다
  interest, fact: {deal}에 관심 ‖ {deal}에 관심을 보이고 있다
  interest, not: {deal}에 관심 없어 ‖ {deal}에 관심이 없다
  interest, denied: {deal} 관심설 부인 ‖ {deal}에 관심이 있다는 설을 부인했다
  interest, preparing: {deal} 추진 채비 ‖ {deal}에 나설 채비를 하고 있다
  interest, set: {deal} 추진 전망 ‖ {deal}에 나설 전망이다
  shortlisted, fact: {deal} 검토 ‖ {deal:을} 후보로 검토하고 있다
  target: {deal} 추진 ‖ {deal:을} 추진
  target, fact: {deal} 노린다 ‖ {deal:을} 노리고 있다
  target, set: {deal} 나선다 ‖ {deal}에 나설 예정이다
  target, preparing: {deal} 채비 ‖ {deal}에 나설 채비를 하고 있다
  target, trying: {deal} 추진 ‖ {deal:을} 추진하고 있다
  target, considering: {deal} 검토 ‖ {deal:을} 검토하고 있다
  target, willNot: {deal} 추진 안 한다 ‖ {deal:을} 추진하지 않기로 했다
  target, not: {deal} 추진 안 해 ‖ {deal:을} 추진하고 있지 않다
  topTarget, fact: {person} 최우선 타깃 낙점 ‖ {deal:을} 최우선 목표로 삼고 있다
  joinedRace: {deal} 경쟁 가세 ‖ {deal} 경쟁에 가세
  inRace: {deal} 경쟁 ‖ {deal} 경쟁에 참여
  inRace, fact: {deal} 경쟁 ‖ {deal} 경쟁을 벌이고 있다
  inRace, could: {deal} 경쟁 가능성 ‖ {deal} 경쟁을 벌일 가능성이 있다
  inRace, set: {deal} 경쟁 예고 ‖ {deal} 경쟁을 벌일 전망이다
  inRace, preparing: {deal} 경쟁 가세 채비 ‖ {deal} 경쟁에 뛰어들 채비를 하고 있다
  inRace, not: {deal} 경쟁 불참 ‖ {deal} 경쟁에 참여하고 있지 않다
  leadingRace, fact: {deal} 경쟁 선두 ‖ {deal} 경쟁에서 앞서 있다
  wonRace: {deal} 경쟁 승리 ‖ {deal} 경쟁에서 승리
  wonRace, close: {deal} 경쟁 우위 ‖ {deal} 경쟁에서 승리에 다가섰다
  wonRace, set: {noun} 눈앞 ‖ {noun}를 눈앞에 뒀다
  wonRace, trying: {deal} 경쟁 ‖ {deal} 경쟁을 벌이고 있다
  wonRace, wanting: {deal} 경쟁 ‖ {deal} 경쟁을 벌이고 있다
  valued: {name} 몸값 {fee} 책정 ‖ {person}의 몸값을 {fee:으로} 책정
  valued, set: {name} 몸값 {fee} 요구 방침 ‖ {person}의 이적료로 {fee:을} 요구할 방침이다
  priced, fact: {name} 몸값 책정 ‖ {person}의 몸값을 책정했다
  chose, fact: {to}행 선택 ‖ {to}행을 택했다
  courted, fact: {suitors} 관심 ‖ {suitors}의 관심을 받고 있다
  missedOut: {deal} 실패 ‖ {deal}에 실패
  offered, fact: {name} 영입 제의받아 ‖ {person} 영입을 제의받았다
  notForSale, fact: {name} 판매 불가 ‖ {person:을} 팔지 않겠다는 입장이다
  requested: {deal} 요청 ‖ {deal:을} 요청
  enquiry: {deal} 문의 ‖ [{across}에 ]{deal:을} 문의
  contact: {deal} 위해 접촉 ‖ {deal:을} 위해 [{across:와} ]접촉
  contact, preparing: {deal} 타진 준비 ‖ {deal} 타진을 준비하고 있다
  contact, notYet: {deal} 접촉은 아직 ‖ 아직 {stem}하지 않았다
  contact, not: {deal} 접촉 없어 ‖ {stem}하지 않았다
  talks: {deal} 협상 ‖ [{across:와} ]{deal:을} 두고 협상
  talks, fact: {deal} 협상 ‖ [{across:와} ]{deal} 협상을 진행하고 있다
  talks, not: {deal} [{bid} ]협상 없어 ‖ [{across:와} ]{deal} [{bid} ]협상을 하고 있지 않다
  talksHeld: {deal} 논의 ‖ [{across:와} ]{deal:을} 논의
  advancedTalks, fact: {deal} 협상 진전 ‖ [{across:와} ]{deal} 협상에서 상당한 진전을 이뤘다
  bid: {deal}에 {fee} 제안 | {deal} [{bid} ]제안 ‖ {deal:을} 위해 {fee} 규모의 {bid} 제안을 전달 | {deal:을} 위해 {fee:을} 제안 | {deal:을} 위한 {bid} 제안을 전달 | {deal:을} 제안
  bid, not: {name} 영입 [{bid} ]제안 안 했다 ‖ {deal:을} 위한 [{bid} ]제안을 하지 않았다
  bid, preparing: {noun} 준비 ‖ {deal:을} 위해 [{fee} 규모의 ][{bid} ]제안을 준비하고 있다
  bid, considering: {noun} 검토 ‖ {deal:을} 위해 [{fee} 규모의 ][{bid} ]제안을 검토하고 있다
  bid, trying: {noun} 추진 ‖ {deal:을} 위해 [{fee} 규모의 ][{bid} ]제안을 추진하고 있다
  bidReceived, fact: {name} 영입 제안 받아 ‖ [{to:으로}부터 ]{person} 영입 제안을 받았다
  bidReceived, expected: {name} 영입 제안 예상 ‖ [{to:으로}부터 ]{person} 영입 제안이 올 것으로 보고 있다
  bidRejected: [{to}의 ]{name} 영입 제안 거절 ‖ {person}에 대한 [{to}의 ][{fee} 규모 ][{bid} ]영입 제안을 거절
  bidRejected, wanting: {noun} 방침 ‖ {stem}할 방침이다
  bidRejected, set: {noun} 방침 ‖ {stem}할 방침이다
  bidAccepted: [{to}의 ]{name} 영입 제안 수락 ‖ {person}에 대한 [{to}의 ][{fee} 규모 ][{bid} ]영입 제안을 수락
  rebuffed: [{to}의 ]{name} 영입 타진 거절 ‖ {person}에 대한 [{to}의 ]영입 타진을 거절
  rebuffed, wanting: {noun} 방침 ‖ {stem}할 방침이다
  hijacking: {name} 하이재킹 시도 ‖ {person} 하이재킹을 시도
  hijacking, fact: {noun} ‖ {person} 하이재킹에 나섰다
  hijacking, trying: {noun} ‖ {stem}하고 있다
  hasClause, fact: {clause} 바이아웃 보유 ‖ {clause}의 바이아웃 조항을 갖고 있다
  papersSigned, fact: {deal} 서류 작업 완료 ‖ [{across:와} ]{deal} 서류 작업을 마쳤다
  clauseTriggered: {name} 바이아웃 발동 ‖ {person}의 바이아웃 조항을 발동
  agreed: {deal} [{agreement} ]합의 ‖ [{across:와} ]{deal}에 [{agreed} ]합의
  agreed, not: {noun} 없어 ‖ {stem}하지 않았다
  agreed, notYet: {noun}는 아직 ‖ 아직 {stem}하지 않았다
  personalTerms: {other:와} 개인 합의 ‖ {other:와} 개인 조건에 합의
  medical, fact: [{to} ]메디컬 예정 ‖ [{day} ][{to} ]메디컬을 받는다
  medical, set: [{to} ]메디컬 예정 ‖ [{day} ][{to} ]메디컬을 받을 예정이다
  medical, preparing: [{to} ]메디컬 준비 ‖ [{to} ]메디컬을 준비하고 있다
  medical, expected: [{to} ]메디컬 전망 ‖ [{day} ][{to} ]메디컬을 받을 것으로 보인다
  medicalUnderWay, fact: [{to} ]메디컬 진행 중 ‖ [{to} ]메디컬을 받고 있다
  medicalPassed, fact: [{to} ]메디컬 완료 ‖ [{to} ]메디컬을 마쳤다
  medicalFailed, fact: [{to} ]메디컬 탈락 ‖ [{to} ]메디컬을 통과하지 못했다
  done: {deal} ‖ {act}
  refused: {deal} 거절 ‖ {deal:을} 거절
  cooled, fact: {deal} 관심 식어 ‖ {deal}에 대한 관심을 줄였다
  withdrew: {deal} 포기 ‖ {deal:을} 포기
  stalled, fact: {deal} 답보 ‖ {deal}에 진전을 보지 못하고 있다
  inDoubt, fact: {deal} 불투명 ‖ 의 {deal:이} 불투명해졌다
  collapsed, fact: {deal} 무산 ‖ 의 {deal:이} 무산됐다
  collapsed, could: {deal} 무산 가능성 ‖ 의 {deal:이} 무산될 가능성이 있다
  collapsed, close: {deal} 무산 위기 ‖ 의 {deal:이} 무산될 위기에 놓였다
`;

/** Other steps of the main deal, told with no subject. */
export const FURTHER_STEPS = wordings`
  medical, set: 메디컬 예정 ‖ 메디컬은 {day} 진행될 예정이다 | 메디컬이 예정돼 있다
  medical, preparing: 메디컬 준비 ‖ 메디컬을 준비하고 있다
  medical, planning: 메디컬 조율 ‖ 메디컬 일정을 조율하고 있다
  medical, expected: 메디컬 전망 ‖ 메디컬은 {day} 진행될 전망이다 | 메디컬이 진행될 전망이다
  medical, not: 메디컬 미정 ‖ 메디컬 일정은 잡히지 않았다
  medicalUnderWay, fact: 메디컬 진행 중 ‖ 메디컬이 진행 중이다
  medicalPassed, fact: 메디컬 완료 ‖ 메디컬을 마쳤다
  personalTerms, fact: 개인 합의 완료 ‖ 개인 합의를 마쳤다
  personalTerms, not: 개인 합의는 아직 ‖ 개인 합의는 이뤄지지 않았다
  agreed, fact: {agreement} 합의 | 합의 완료 ‖ [{agreement} ]합의가 이뤄졌다
  agreed, close: 합의 근접 ‖ 합의에 근접했다
  agreed, not: 합의는 아직 ‖ 합의는 아직 이뤄지지 않았다
  talks, fact: 협상 중 ‖ 협상이 진행 중이다
  talksHeld, fact: 논의 진행 ‖ 관련 논의가 있었다
  advancedTalks, fact: 협상 진전 ‖ 협상은 상당히 진전됐다
  talks, not: [{bid} ]협상은 없어 ‖ 진행 중인 [{bid} ]협상은 없다
  contact, not: 접촉은 없어 ‖ 접촉은 없었다
  bid, fact: 제안 전달 ‖ [{fee} 규모의 ][{bid} ]제안이 전달됐다
  bid, not: 제안은 없어 ‖ [{bid} ]제안은 아직 없다
  bid, preparing: 제안 준비 ‖ [{fee} 규모의 ][{bid} ]제안을 준비하고 있다
  bidRejected, fact: 제안 거절 ‖ [{fee} 규모의 ][{bid} ]제안은 거절됐다
  bidAccepted, fact: 제안 수락 ‖ [{fee} 규모의 ]제안이 받아들여졌다
  clauseTriggered, fact: 바이아웃 발동 ‖ 바이아웃 조항이 발동됐다
  papersSigned, fact: 서류 작업 완료 ‖ 서류 작업을 마쳤다
  notForSale, fact: 판매 불가 ‖ {from:은} 판매 불가 입장이다 | 소속 구단은 판매 불가 입장이다
  valued, fact: 몸값 {fee} ‖ {from:은} 몸값을 {fee:으로} 책정했다 | 몸값은 {fee:으로} 평가된다
  inDoubt, fact: 불투명 ‖ 거취는 불투명하다
  stalled, fact: 답보 ‖ 협상은 답보 상태다
`;
