@import 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css';
@import './styles/base.css';
@import './styles/controls.css';
@import './styles/layout.css';
